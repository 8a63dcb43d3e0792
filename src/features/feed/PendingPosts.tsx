import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { getMediaFailureTexts } from "@/components/media/mediaFailureTexts";
import { StagedMediaPreview } from "@/components/media/StagedMediaPreview";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/hooks/contexts";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsOnline } from "@/hooks/useIsOnline";
import { describeFailure } from "@/locales/describeFailure";
import { CANCELLED_REASON, type QueueItem } from "@/services/queue/queueTypes";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { PendingPostActions } from "./PendingPostActions";
import { getPostChannel, isUploadCancellable, type PendingPost } from "./postChannel";

/** The user's posts and stories that are uploading, waiting for a connection, cancelled or failed. */
export function PendingPosts() {
  const items = useStore(getPostChannel(useSession()).store, (state) => state.items);
  return items.map((item) => <PendingPostCard key={item.id} item={item} />);
}

function getPhase({ status, reason }: QueueItem<PendingPost>, isOnline: boolean) {
  if (status === "failed") return reason === CANCELLED_REASON ? "cancelled" : "failed";
  return isOnline ? "sending" : "waiting";
}

function PendingPostCard({ item }: { item: QueueItem<PendingPost> }) {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  const channel = getPostChannel(useSession());
  const { text, media, isStory } = item.payload;
  const phase = getPhase(item, useIsOnline());
  const hasFailed = phase === "failed";
  // A write that has started may still land, also after the connection was lost.
  const isBeingSent = phase === "sending" || item.progress !== null;
  const percentage = Math.round((item.progress ?? 0) * 100);
  const status = t(`pending.${isStory ? "story" : "post"}.${phase}`);
  useAnnouncement(status);

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        {media[0] ? (
          <StagedMediaPreview staged={media[0]} style={styles.preview} />
        ) : (
          <ColorBlock accent="violet" style={styles.preview}>
            <Icon name="text" tone="white" />
          </ColorBlock>
        )}
        <View style={styles.texts}>
          <Text aria-live="polite" variant="label" tone={hasFailed ? "error" : "onSurface"}>
            {status}
          </Text>
          {text !== "" && (
            <Text variant="bodySmall" tone="onSurfaceVariant" numberOfLines={2}>
              {text}
            </Text>
          )}
        </View>
        {isBeingSent && isUploadCancellable(item) && (
          <IconButton
            icon="close"
            variant="muted"
            label={t("pending.cancel")}
            onPress={() => channel.cancel(item.id)}
          />
        )}
      </View>
      {hasFailed && (
        <Text variant="caption" tone="onSurfaceCaption">
          {describeFailure(item.reason ?? "unknown", getMediaFailureTexts())}
        </Text>
      )}
      {phase === "sending" && media.length > 0 && (
        <View
          accessible
          role="progressbar"
          aria-label={status}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percentage}%` }]} />
        </View>
      )}
      {!isBeingSent && <PendingPostActions item={item} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  preview: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
  },
  texts: { flex: 1, gap: spacing.xxs },
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
  progress: { height: 6, minWidth: 6, borderRadius: radii.full, backgroundColor: colors.link },
}));
