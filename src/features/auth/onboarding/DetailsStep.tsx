import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from "@domain/accounts/handle";
import { MAX_DISPLAY_NAME_LENGTH, MAX_FACULTY_LENGTH } from "@domain/accounts/user";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { FailureNotice, Notice } from "@/components/ui/Notice";
import { useSession } from "@/hooks/contexts";
import { useOwnUser } from "@/hooks/useUser";
import { useSignOut } from "../useSignOut";
import { OnboardingPage, type OnboardingStepProps } from "./OnboardingPage";
import { useDetailsForm } from "./useDetailsForm";

const HANDLE_LENGTHS = { minLength: MIN_HANDLE_LENGTH, maxLength: MAX_HANDLE_LENGTH };

export function DetailsStep({ onDone }: OnboardingStepProps) {
  const { t } = useTranslation("auth", { keyPrefix: "onboarding.details" });
  const { t: tCommon } = useTranslation();
  const { email } = useSession();
  const signOut = useSignOut();
  const form = useDetailsForm(onDone);
  const { handle, isAvailable } = form.availability;

  // The user can exist already: the reply was lost, or another device finished this step.
  const hasUser = Boolean(useOwnUser());
  useEffect(() => {
    if (hasUser) onDone();
  }, [hasUser, onDone]);

  const footer = (
    <>
      <FailureNotice reason={form.failureReason} onRetry={form.submit} />
      <Button
        label={tCommon("actions.continue")}
        isLoading={form.isPending}
        onPress={form.submit}
      />
    </>
  );

  return (
    <OnboardingPage step="details" footer={footer}>
      <FormField
        control={form.control}
        name="displayName"
        label={t("name")}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("handle")}
      />
      <FormField
        control={form.control}
        name="handle"
        label={t("handle")}
        hint={isAvailable ? t("handleAvailable", { handle }) : t("handleHint", HANDLE_LENGTHS)}
        error={isAvailable === false ? t("handleTaken", { handle }) : undefined}
        errorTexts={{
          handleCharacters: t("handleCharacters"),
          handleLength: t("handleLength", HANDLE_LENGTHS),
        }}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("faculty")}
      />
      <FormField
        control={form.control}
        name="faculty"
        label={t("faculty")}
        maxLength={MAX_FACULTY_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => form.submit()}
      />
      <Notice icon="mail" message={email} action={{ label: t("notYou"), onPress: signOut.run }} />
    </OnboardingPage>
  );
}
