import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { emailSchema } from "@domain/auth/signIn";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { FailureNotice } from "@/components/ui/Notice";
import { createZodResolver } from "@/services/createZodResolver";
import { useRequestCode } from "./useRequestCode";

const formSchema = z.object({ email: emailSchema });

export function EmailForm({ onCodeSent }: { onCodeSent(email: string): void }) {
  const { t } = useTranslation("auth");
  const { control, handleSubmit } = useForm({
    resolver: createZodResolver(formSchema),
    defaultValues: { email: "" },
  });
  const request = useRequestCode(onCodeSent);
  const [isEdited, setIsEdited] = useState(false);
  const failureReason = isEdited ? null : request.failureReason;
  const isUnsupported = failureReason === "unsupported";

  const submitForm = handleSubmit(({ email }) => {
    setIsEdited(false);
    request.run(email);
  });

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t("welcome.email")}
        placeholder={t("welcome.emailPlaceholder")}
        error={isUnsupported ? t("failures.unsupported") : undefined}
        errorTexts={{ invalidEmail: t("welcome.invalidEmail") }}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={() => setIsEdited(true)}
        onSubmitEditing={() => submitForm()}
      />
      <FailureNotice
        reason={isUnsupported ? null : failureReason}
        featureTexts={t("failures", { returnObjects: true })}
        onRetry={failureReason === "offline" ? submitForm : undefined}
      />
      <Button label={t("welcome.sendCode")} isLoading={request.isPending} onPress={submitForm} />
    </>
  );
}
