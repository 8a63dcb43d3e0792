import { useIsFocused, useNavigation } from "@react-navigation/native";
import { openSettings } from "expo-linking";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { CallTarget } from "./callView";
import { useEnterCall } from "./useCalls";

/** A call that simply ended needs no decision, so its screen closes by itself. */
const CLOSE_DELAY_MS = 3000;

const RETRYABLE_REASONS = [
  "missed",
  "declined",
  "busy",
  "callOver",
  "connectionLost",
  "offline",
  "unavailable",
  "unknown",
];

export function EndedCallActions({ target, reason }: { target: CallTarget; reason: string }) {
  const { t } = useTranslation(["calls", "common"]);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const enterCall = useEnterCall();

  useEffect(() => {
    if (reason !== "completed" || !isFocused) return;
    const timer = setTimeout(navigation.goBack, CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [reason, isFocused, navigation]);

  return (
    <>
      {RETRYABLE_REASONS.includes(reason) && (
        <Button
          label={t("callAgain")}
          icon={target.kind === "video" ? "video" : "call"}
          variant="lime"
          isDisabled={!isOnline}
          onPress={() => enterCall({ ...target, callId: undefined })}
        />
      )}
      {reason === "microphoneDenied" && (
        <Button label={t("common:actions.openSettings")} onPress={() => void openSettings()} />
      )}
      <Button label={t("common:actions.close")} variant="muted" onPress={navigation.goBack} />
    </>
  );
}
