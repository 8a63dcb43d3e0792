import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import type { Call } from "@domain/calls/call";
import { declineCallContract } from "@domain/calls/callables";
import { Text } from "@/components/ui/Text";
import { WindowOverlay } from "@/components/ui/WindowOverlay";
import { getVoicePlayback } from "@/features/attachments/voicePlayback";
import { useServices, useSession } from "@/hooks/contexts";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useDisplayName } from "@/hooks/useUser";
import { spacing } from "@/styles/metrics";
import { watchRingDeadline } from "./callDocuments";
import { CallIdentity } from "./CallIdentity";
import { CallLayout } from "./CallLayout";
import type { CallTarget } from "./callView";
import { RoundControl } from "./RoundControl";
import { useEnterCall } from "./useCalls";

/** Rings until the deadline. In the background the push notification rings instead. */
function useRinging({ id, ringDeadline }: Call, onDismiss: () => void): void {
  const session = useSession();
  const { callTransport } = useServices();
  const isAppActive = useIsAppActive();
  const dismiss = useEffectEvent(onDismiss);

  useEffect(
    () => watchRingDeadline(session, { id, ringDeadline }, () => dismiss()),
    [session, id, ringDeadline],
  );

  // Stopping playback also ends a recording, which must release the audio session before the call
  // opens the microphone. The conversation underneath keeps its focus, so it would stop neither.
  useEffect(() => getVoicePlayback(session).stop(), [session]);

  useEffect(() => {
    if (isAppActive) return callTransport.startRingtone();
  }, [isAppActive, callTransport]);

  useEffect(() => {
    Keyboard.dismiss();
    // The back button would otherwise close the screen underneath.
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  }, []);
}

export function IncomingCall({ call, onDismiss }: { call: Call; onDismiss(): void }) {
  const { t } = useTranslation("calls");
  const session = useSession();
  const enterCall = useEnterCall();
  const callerName = useDisplayName(call.callerId);
  const { id: callId, conversationId, kind, title } = call;
  const partnerId = title === null ? call.callerId : null;
  const target: CallTarget = { callId, conversationId, kind, title, partnerId };
  useRinging(call, onDismiss);
  useAnnouncement(callerName && `${t(`incoming.${kind}`)}, ${title ?? callerName}`);

  function answerCall() {
    onDismiss();
    enterCall(target);
  }

  function declineCall() {
    onDismiss();
    // If the request is lost, the caller hears ringing until the deadline.
    session.call(declineCallContract, { callId }).catch(() => {});
  }

  const buttons = (
    <View style={styles.buttons}>
      <RoundControl
        icon="hangUp"
        label={t("incoming.decline")}
        variant="danger"
        size="large"
        onPress={declineCall}
      />
      <RoundControl
        icon={kind === "video" ? "video" : "call"}
        label={t("incoming.answer")}
        variant="lime"
        size="large"
        onPress={answerCall}
      />
    </View>
  );

  return (
    <WindowOverlay isModal>
      <CallLayout footer={buttons}>
        <CallIdentity target={target}>
          <Text aria-live="assertive" tone="onMediaVariant" align="center">
            {t(`incoming.${kind}`)}
          </Text>
          {partnerId === null && callerName !== "" && (
            <Text variant="bodySmall" tone="onSurfaceCaption" align="center">
              {t("incoming.from", { name: callerName })}
            </Text>
          )}
        </CallIdentity>
      </CallLayout>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", paddingBottom: spacing.xxl } });
