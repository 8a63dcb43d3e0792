import { enablePush } from "@/features/notifications/enablePush";
import { useServices, useSession } from "@/hooks/contexts";
import { requestLocationPermission } from "@/services/location";
import { AvatarStep } from "./AvatarStep";
import { DetailsStep } from "./DetailsStep";
import type { OnboardingStep } from "./onboardingProgress";
import { PermissionStep } from "./PermissionStep";

interface OnboardingProps {
  step: Exclude<OnboardingStep, "finished">;
  onAdvance(nextStep: OnboardingStep): void;
}

export function Onboarding({ step, onAdvance }: OnboardingProps) {
  const session = useSession();
  const { push } = useServices();

  switch (step) {
    case "details":
      return <DetailsStep onDone={() => onAdvance("avatar")} />;
    case "avatar":
      return <AvatarStep onDone={() => onAdvance("notifications")} />;
    case "notifications":
      return (
        <PermissionStep
          key={step}
          step={step}
          // It rejects only when the token could not be registered, which the next launch repeats.
          requestPermission={() => enablePush(session, push).catch(() => true)}
          onDone={() => onAdvance("location")}
        />
      );
    case "location":
      return (
        <PermissionStep
          key={step}
          step={step}
          requestPermission={async () => (await requestLocationPermission()) === "granted"}
          onDone={() => onAdvance("finished")}
        />
      );
  }
}
