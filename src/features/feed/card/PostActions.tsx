import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Post } from "@domain/feed/post";
import { useControlColors, type ControlVariant } from "@/components/ui/controlColors";
import { Icon } from "@/components/ui/Icon";
import type { IconRole } from "@/components/ui/iconGlyphs";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, sizes, spacing } from "@/styles/metrics";
import { useReactions } from "../useReactions";

interface PostActionsProps {
  post: Post;
  variant: "media" | "muted";
  isVertical?: boolean;
  onPressComments(): void;
}

/** Like, comments and save. */
export function PostActions({ post, variant, isVertical, onPressComments }: PostActionsProps) {
  const { t } = useTranslation("feed");
  const { isLiked, isSaved, likeCount, toggleLike, toggleSave } = useReactions(post);
  return (
    <View style={isVertical ? styles.column : styles.row}>
      <ActionPill
        icon={isLiked ? "liked" : "like"}
        label={t(isLiked ? "post.unlike" : "post.like", { count: likeCount })}
        count={likeCount}
        variant={isLiked ? "pink" : variant}
        isVertical={isVertical}
        onPress={toggleLike}
      />
      <ActionPill
        icon="comment"
        label={t("post.comments", { count: post.commentCount })}
        count={post.commentCount}
        variant={variant}
        isVertical={isVertical}
        onPress={onPressComments}
      />
      {!isVertical && <View style={styles.spacer} />}
      <ActionPill
        icon={isSaved ? "saved" : "save"}
        label={t(isSaved ? "post.unsave" : "post.save")}
        variant={isSaved ? "yellow" : variant}
        isVertical={isVertical}
        onPress={toggleSave}
      />
    </View>
  );
}

interface ActionPillProps {
  icon: IconRole;
  label: string;
  count?: number;
  variant: ControlVariant;
  isVertical?: boolean;
  onPress(): void;
}

function ActionPill({ icon, label, count = 0, variant, isVertical, onPress }: ActionPillProps) {
  const { fill, onFill } = useControlColors(variant);
  const countStyle = isVertical ? styles.stackedCount : styles.inlineCount;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.pill, count > 0 && countStyle, { backgroundColor: fill }]}
    >
      <Icon name={icon} color={onFill} />
      {count > 0 && (
        <Text variant="label" color={onFill} maxFontSizeMultiplier={1.5}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, pointerEvents: "box-none" },
  column: { gap: spacing.md },
  spacer: { flex: 1, pointerEvents: "none" },
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  inlineCount: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.md },
  stackedCount: { gap: spacing.xxs, paddingVertical: spacing.md },
});
