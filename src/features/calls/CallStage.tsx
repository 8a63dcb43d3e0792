import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Tag } from "@/components/ui/Tag";
import type { VideoViewProps } from "@/services/calls/CallTransport";
import { darkColors } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import type { ActiveCall } from "./activeCall";
import { CallIdentity, CallName } from "./CallIdentity";
import { CallStatus } from "./CallStatus";
import { CallVideo, getPeerVideoSource } from "./CallVideo";
import type { CallTarget, CallView } from "./callView";
import { ParticipantGrid } from "./ParticipantGrid";

/** The picture that fills the screen: the partner's, or the user's own until someone answers. */
function getMainVideo({ partnerId }: CallTarget, view: CallView): VideoViewProps | null {
  const [peer] = view.peers;
  const peerSource = partnerId && peer ? getPeerVideoSource(peer) : null;
  const source = peer ? peerSource : view.selfVideoSource;
  return source ? { source, isMirrored: !peer && view.isFrontCamera } : null;
}

export function CallBackground({ activeCall }: { activeCall: ActiveCall }) {
  const mainVideo = getMainVideo(activeCall.target, useStore(activeCall.store));
  if (!mainVideo) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <CallVideo {...mainVideo} />
      <LinearGradient
        colors={[darkColors.scrim, darkColors.backdrop, darkColors.transparent]}
        style={styles.topScrim}
      />
    </View>
  );
}

export function CallStage({ activeCall }: { activeCall: ActiveCall }) {
  const { t } = useTranslation("calls");
  const { target } = activeCall;
  const view = useStore(activeCall.store);
  const [peer] = view.peers;
  const hasGrid = peer !== undefined && target.partnerId === null;
  const status = (
    <>
      <CallStatus activeCall={activeCall} />
      {!hasGrid && peer?.isMuted && <Tag icon="microphoneOff" label={t("muted")} />}
    </>
  );

  return (
    <>
      {hasGrid || getMainVideo(target, view) ? (
        <View style={styles.heading}>
          <CallName target={target} variant="subtitle" />
          {status}
        </View>
      ) : (
        <CallIdentity target={target}>{status}</CallIdentity>
      )}
      {hasGrid && <ParticipantGrid view={view} />}
      {!hasGrid && peer && view.selfVideoSource && (
        <View style={styles.selfView}>
          <CallVideo source={view.selfVideoSource} isMirrored={view.isFrontCamera} isOnTop />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topScrim: { height: 300 },
  heading: { alignItems: "center", gap: spacing.xxs, paddingHorizontal: spacing.xl },
  selfView: {
    position: "absolute",
    right: spacing.md,
    bottom: 0,
    width: "24%",
    aspectRatio: 3 / 4,
    overflow: "hidden",
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: darkColors.mediaTrack,
  },
});
