import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { splitIntoChunks } from "@domain/splitIntoChunks";
import { UserAvatar } from "@/components/people/UserAvatar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/hooks/contexts";
import { useDisplayName } from "@/hooks/useUser";
import { darkColors } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { CallVideo, getPeerVideoSource } from "./CallVideo";
import type { CallView } from "./callView";

interface Tile {
  userId: string;
  videoSource: string | null;
  isMuted: boolean;
  isConnected: boolean;
  isMirrored?: boolean;
}

function ParticipantTile({ userId, videoSource, isMuted, isConnected, isMirrored }: Tile) {
  const { t } = useTranslation(["calls", "common"]);
  const displayName = useDisplayName(userId);
  const name = userId === useSession().userId ? t("common:you") : displayName;
  return (
    <View accessible aria-label={isMuted ? `${name}, ${t("muted")}` : name} style={styles.tile}>
      {videoSource ? (
        <CallVideo source={videoSource} isMirrored={isMirrored} />
      ) : (
        <View style={styles.avatar}>
          <UserAvatar userId={userId} size="large" />
        </View>
      )}
      <View style={styles.nameTag}>
        {isMuted && <Icon name="microphoneOff" size="tiny" tone="onMedia" />}
        <Text
          variant="captionStrong"
          tone="onMedia"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {isConnected ? name : t("phases.connecting")}
        </Text>
      </View>
    </View>
  );
}

/** Everyone in a group call: stacked for two people, and two to a row for more. */
export function ParticipantGrid({ view }: { view: CallView }) {
  const { userId } = useSession();
  const { peers, selfVideoSource, isMuted, isFrontCamera } = view;
  const tiles: Tile[] = [
    ...peers.map((peer) => ({ ...peer, videoSource: getPeerVideoSource(peer) })),
    { userId, videoSource: selfVideoSource, isMuted, isConnected: true, isMirrored: isFrontCamera },
  ];
  const columnCount = tiles.length > 2 ? 2 : 1;
  const rows = splitIntoChunks(tiles, columnCount);
  return (
    <View style={styles.grid}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((tile) => (
            <ParticipantTile key={tile.userId} {...tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  row: { flex: 1, flexDirection: "row", gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.media,
    backgroundColor: darkColors.surface,
  },
  // Clears the name tag in a short tile.
  avatar: { marginBottom: spacing.xxl },
  nameTag: {
    position: "absolute",
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: "88%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: darkColors.scrim,
  },
  name: { flexShrink: 1 },
});
