import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SECOND_MS } from "@domain/time";
import { Button } from "@/components/ui/Button";
import { FailureNotice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { useNow } from "@/hooks/useNow";
import { formatDuration } from "@/locales/formatTime";
import { useRequestCode } from "./useRequestCode";

const RESEND_DELAY_SEC = 30;

export function ResendCode({ email, onSent }: { email: string; onSent(): void }) {
  const { t } = useTranslation("auth");
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedSec = Math.max(0, useNow(SECOND_MS) - sentAt) / SECOND_MS;
  const remainingSec = Math.round(RESEND_DELAY_SEC - elapsedSec);
  const request = useRequestCode(() => {
    setSentAt(Date.now());
    showToast(t("code.resent"));
    onSent();
  });

  if (remainingSec > 0) {
    return (
      <Text variant="bodySmall" tone="onSurfaceCaption">
        {t("code.resendCountdown", { time: formatDuration(remainingSec) })}
      </Text>
    );
  }
  return (
    <>
      <Button
        label={t("code.resend")}
        icon="retry"
        variant="muted"
        size="small"
        isLoading={request.isPending}
        onPress={() => request.run(email)}
        style={styles.button}
      />
      <FailureNotice
        reason={request.failureReason}
        featureTexts={t("failures", { returnObjects: true })}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-start" } });
