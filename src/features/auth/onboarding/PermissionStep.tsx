import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FailureNotice } from "@/components/ui/Notice";
import { PermissionNotice } from "@/components/ui/PermissionNotice";
import { useAction } from "@/hooks/useAction";
import { OnboardingPage, type OnboardingStepProps } from "./OnboardingPage";
import { PermissionArtwork } from "./PermissionArtwork";

interface PermissionStepProps extends OnboardingStepProps {
  step: "notifications" | "location";
  /** Shows the system prompt, and resolves to whether the permission was granted. */
  requestPermission(): Promise<boolean>;
}

export function PermissionStep({ step, requestPermission, onDone }: PermissionStepProps) {
  const { t } = useTranslation(["auth", "common"]);
  const [isDenied, setIsDenied] = useState(false);
  const request = useAction(async () => {
    if (await requestPermission()) onDone();
    else setIsDenied(true);
  });

  const footer = isDenied ? (
    <>
      <PermissionNotice message={t(`onboarding.${step}.denied`)} />
      <Button label={t("common:actions.continue")} onPress={onDone} />
    </>
  ) : (
    <>
      <FailureNotice reason={request.failureReason} />
      <Button
        label={t(`onboarding.${step}.allow`)}
        isLoading={request.isPending}
        onPress={request.run}
      />
      <Button label={t("common:actions.notNow")} variant="plain" onPress={onDone} />
    </>
  );

  return (
    <OnboardingPage step={step} footer={footer}>
      <PermissionArtwork step={step} />
    </OnboardingPage>
  );
}
