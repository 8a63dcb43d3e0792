import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { getMediaFailureTexts } from "@/components/media/mediaFailureTexts";
import { StagedMediaPreview } from "@/components/media/StagedMediaPreview";
import { Button } from "@/components/ui/Button";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/hooks/contexts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { describeFailure } from "@/locales/describeFailure";
import type { QueueItem } from "@/services/queue/queueTypes";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { discardPendingPost, getPostChannel, type PendingPost } from "./postChannel";

/** The user's posts and stories that are uploading, waiting for a connection, or failed. */
export function PendingPosts() {
  const items = useStore(getPostChannel(useSession()).store, (state) => state.items);
  return items.map((item) => <PendingPostCard key={item.id} item={item} />);
}

function PendingPostCard({ item }: { item: QueueItem<PendingPost> }) {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { text, media, isStory } = item.payload;
  const hasFailed = item.status === "failed";
  const phase = hasFailed ? "failed" : isOnline ? "sending" : "waiting";
  const percentage = Math.round((item.progress ?? 0) * 100);
  const status = t(`pending.${isStory ? "story" : "post"}.${phase}`);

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
      {/* A write that has started may still land, so it cannot be discarded. */}
      {phase !== "sending" && item.progress === null && <PendingPostActions item={item} />}
    </View>
  );
}

function PendingPostActions({ item }: { item: QueueItem<PendingPost> }) {
  const { t } = useTranslation(["feed", "common"]);
  const styles = useStyles();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        size="small"
        variant="muted"
        label={t("common:discard.confirm")}
        onPress={() => setIsConfirming(true)}
      />
      {item.status === "failed" && (
        <Button
          size="small"
          icon="retry"
          label={t("common:actions.retry")}
          onPress={() => getPostChannel(session).retry(item.id)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("draft.discardTitle")}
        message={t("draft.discardMessage")}
        confirmLabel={t("common:discard.confirm")}
        onConfirm={() => void discardPendingPost(session, item)}
        onClose={() => setIsConfirming(false)}
      />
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
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
}));
