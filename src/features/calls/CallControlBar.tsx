import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { PermissionNotice } from "@/components/ui/PermissionNotice";
import { darkColors } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import type { ActiveCall } from "./activeCall";
import { RoundControl } from "./RoundControl";

function CameraFailureNotice({ reason }: { reason: string | null }) {
  const { t } = useTranslation("calls");
  if (reason !== "cameraDenied") return <FailureNotice reason={reason} />;
  return <PermissionNotice icon="videoOff" message={t("cameraDenied")} />;
}

export function CallControlBar({ activeCall }: { activeCall: ActiveCall }) {
  const { t } = useTranslation("calls");
  const { controls, isMuted, isSpeakerOn, selfVideoSource, cameraFailureReason } = useStore(
    activeCall.store,
  );
  const isCameraOn = selfVideoSource !== null;
  return (
    <>
      <OfflineNotice hasGutter={false} />
      <CameraFailureNotice reason={cameraFailureReason} />
      <View style={styles.bar}>
        <RoundControl
          icon={isMuted ? "microphoneOff" : "microphone"}
          label={t("controls.mute")}
          isOn={isMuted}
          isDisabled={!controls}
          onPress={() => controls?.toggleMute()}
        />
        <RoundControl
          icon={isCameraOn ? "video" : "videoOff"}
          label={t("controls.camera")}
          isOn={isCameraOn}
          isDisabled={!controls}
          onPress={() => void controls?.toggleCamera()}
        />
        <RoundControl
          icon="flipCamera"
          label={t("controls.flip")}
          isDisabled={!isCameraOn}
          onPress={() => void controls?.flipCamera()}
        />
        <RoundControl
          icon="soundOn"
          label={t("controls.speaker")}
          isOn={isSpeakerOn}
          isDisabled={!controls}
          onPress={() => controls?.toggleSpeaker()}
        />
        <RoundControl
          icon="hangUp"
          label={t("controls.hangUp")}
          variant="danger"
          onPress={activeCall.hangUp}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gutter,
    borderRadius: radii.media,
    backgroundColor: darkColors.capsule,
  },
});
