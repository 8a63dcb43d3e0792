import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { accents } from "@/styles/colors";
import { radii, sizes } from "@/styles/metrics";
import type { AttachHandler } from "./attachmentTypes";
import { MicrophoneDeniedSheet } from "./MicrophoneDeniedSheet";
import { RecordingBar } from "./RecordingBar";
import { useHoldGesture } from "./useHoldGesture";
import { useVoiceRecorder } from "./useVoiceRecorder";

const HOLD_DELAY_MS = 200;

/**
 * The microphone button at the end of an `InputBar`, which it covers while recording. Holding it
 * records until the finger lifts. A tap, which screen readers can also make, records hands-free.
 */
export function VoiceRecorder({ onAttach }: { onAttach: AttachHandler }) {
  const { t } = useTranslation("attachments");
  const recorder = useVoiceRecorder(onAttach);
  const { gesture, isHeld, slideDistance, startHold } = useHoldGesture(recorder);
  const hasRecording = recorder.status === "recording" || recorder.status === "stopped";
  const isSliding = isHeld && recorder.status === "recording";
  const canSend = hasRecording && !isSliding;

  return (
    <>
      {hasRecording && (
        <RecordingBar recorder={recorder} slideDistance={isSliding ? slideDistance : null} />
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={isSliding && styles.held}>
          <Touchable
            aria-label={t(canSend ? "recorder.send" : "recorder.record")}
            delayLongPress={HOLD_DELAY_MS}
            onLongPress={canSend ? undefined : startHold}
            onPress={canSend ? recorder.send : recorder.start}
            style={styles.button}
          >
            <Icon name={canSend ? "send" : "microphone"} color={accents.violet.onFill} />
          </Touchable>
        </View>
      </GestureDetector>
      <DiscardGuard hasUnsavedInput={hasRecording} message={t("recorder.discardMessage")} />
      <MicrophoneDeniedSheet
        isOpen={recorder.isMicrophoneDenied}
        onClose={recorder.dismissDenial}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: accents.violet.fill,
  },
  held: { transform: [{ scale: 1.25 }] },
});
