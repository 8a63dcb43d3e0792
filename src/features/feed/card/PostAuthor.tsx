import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Post } from "@domain/feed/post";
import { MINUTE_MS } from "@domain/time";
import { UserAvatar } from "@/components/people/UserAvatar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSession } from "@/hooks/contexts";
import { useNow } from "@/hooks/useNow";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { useDisplayName } from "@/hooks/useUser";
import { formatAge } from "@/locales/formatTime";
import { getRemoteProfile } from "@/services/session/sharedDocuments";
import { sizes, spacing } from "@/styles/metrics";

/** The author's avatar, name and faculty, and the post's age. It opens the author's profile. */
export function PostAuthor({ post, isOnMedia }: { post: Post; isOnMedia: boolean }) {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const name = useDisplayName(post.authorId);
  const profile = useRemoteValue(getRemoteProfile(useSession(), post.authorId)).value;
  const isFriendsOnly = post.audience === "friends";
  const captionTone = isOnMedia ? "onMedia" : "onSurfaceCaption";
  const details = [formatAge(post.createdAt, now), post.editedAt !== null && t("post.edited")];
  const caption = [profile?.faculty, ...details].filter(Boolean).join(" · ");

  return (
    <Touchable
      aria-label={[name, caption, isFriendsOnly && t("audience.friends")]
        .filter(Boolean)
        .join(", ")}
      onPress={() => navigation.navigate("UserProfile", { userId: post.authorId })}
      style={styles.author}
    >
      <UserAvatar userId={post.authorId} />
      <View style={styles.shrinking}>
        <Text variant="label" tone={isOnMedia ? "onMedia" : "onSurface"} numberOfLines={1}>
          {name}
        </Text>
        <View style={styles.caption}>
          <Text variant="caption" tone={captionTone} numberOfLines={2} style={styles.shrinking}>
            {caption}
          </Text>
          {isFriendsOnly && <Icon name="friends" size="tiny" tone={captionTone} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  author: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  caption: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
