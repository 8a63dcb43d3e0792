import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Post } from "@domain/feed/post";
import { MediaImage } from "@/components/media/MediaImage";
import { VideoBadge } from "@/components/media/VideoBadge";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatDate } from "@/locales/formatTime";
import { accents, pickAccent } from "@/styles/colors";
import { spacing } from "@/styles/metrics";

/** One square of a profile's grid. */
export const PostTile = memo(function PostTile({ post }: { post: Post }) {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  const [firstMedia] = post.media;
  const { fill, onFill } = accents[pickAccent(post.id)];

  return (
    <Touchable
      aria-label={post.text || t("grid.untitled", { date: formatDate(post.createdAt, "date") })}
      onPress={() => navigation.navigate("PostDetail", { postId: post.id })}
      style={styles.tile}
    >
      {firstMedia ? (
        <MediaImage reference={firstMedia} rendition="thumbnail" style={StyleSheet.absoluteFill} />
      ) : (
        <View style={[styles.textTile, { backgroundColor: fill }]}>
          <Text variant="label" color={onFill} numberOfLines={4} maxFontSizeMultiplier={1.2}>
            {post.text}
          </Text>
        </View>
      )}
      {firstMedia?.kind === "video" && <VideoBadge durationSec={firstMedia.durationSec ?? 0} />}
      {post.media.length > 1 && (
        <View style={styles.photoCount}>
          <Tag variant="media" icon="photos" label={String(post.media.length)} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: 1, overflow: "hidden" },
  textTile: { flex: 1, padding: spacing.md },
  photoCount: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
