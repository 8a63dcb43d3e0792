import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Tag } from "@/components/ui/Tag";
import { darkColors } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import type { ActiveCall } from "./activeCall";
import { CallIdentity, CallName } from "./CallIdentity";
import { CallStatus } from "./CallStatus";
import { CallVideo, getPeerVideoSource } from "./CallVideo";
import type { CallTarget, CallView } from "./callView";
import { ParticipantGrid } from "./ParticipantGrid";

function getPartnerVideoSource({ partnerId }: CallTarget, { peers: [peer] }: CallView) {
  return partnerId && peer ? getPeerVideoSource(peer) : null;
}

/** The partner's picture, or the caller's own until someone answers. */
export function CallBackground({ activeCall }: { activeCall: ActiveCall }) {
  const view = useStore(activeCall.store);
  const partnerVideoSource = getPartnerVideoSource(activeCall.target, view);
  if (partnerVideoSource) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <CallVideo source={partnerVideoSource} />
        <LinearGradient
          colors={[darkColors.scrim, darkColors.backdrop, darkColors.transparent]}
          style={styles.topScrim}
        />
      </View>
    );
  }
  if (view.peers.length > 0 || !view.selfVideoSource) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <CallVideo source={view.selfVideoSource} isMirrored={view.isFrontCamera} />
      <View style={styles.scrim} />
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
      {hasGrid || getPartnerVideoSource(target, view) ? (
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
  scrim: { flex: 1, backgroundColor: darkColors.scrim },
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
