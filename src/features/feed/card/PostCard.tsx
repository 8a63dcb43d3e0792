import { useWindowDimensions, View } from "react-native";
import type { Post } from "@domain/feed/post";
import { getAspectRatio } from "@domain/media/mediaReference";
import { Scrim } from "@/components/media/Scrim";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { PhotoCarousel } from "./PhotoCarousel";
import { PostActions } from "./PostActions";
import { PostAuthor } from "./PostAuthor";
import { PostMenu } from "./PostMenu";
import { PostText } from "./PostText";
import { PostVideo } from "./PostVideo";

// Width over height. Wider media is cropped to a square, which leaves room for the text on it.
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1;

interface PostCardProps {
  post: Post;
  isVideoPlaying: boolean;
  /** Shows the whole text, below any media. Otherwise a press on the excerpt is `onPressComments`. */
  isExpanded?: boolean;
  onPressComments(): void;
  onDeleted?(): void;
}

export function PostCard(props: PostCardProps) {
  const { post, isVideoPlaying, isExpanded, onPressComments, onDeleted } = props;
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const [firstMedia] = post.media;
  const hasMedia = firstMedia !== undefined;
  const isTextOnMedia = hasMedia && !isExpanded;

  // The keys reset local state when the list recycles this card for another post.
  const header = (
    <View style={styles.header}>
      <PostAuthor post={post} isOnMedia={hasMedia} />
      <PostMenu
        key={post.id}
        post={post}
        variant={hasMedia ? "media" : "plain"}
        onDeleted={onDeleted}
      />
    </View>
  );
  const body = (
    <>
      <PostText
        text={post.text}
        ground={isTextOnMedia ? "media" : "surface"}
        onOpen={isExpanded ? undefined : onPressComments}
      />
      {!post.hidden && (
        <PostActions
          post={post}
          variant={isTextOnMedia ? "media" : "muted"}
          onPressComments={onPressComments}
        />
      )}
    </>
  );

  if (!firstMedia) {
    return (
      <View style={[styles.card, styles.section]}>
        {header}
        {body}
      </View>
    );
  }

  const aspectRatio = getAspectRatio(firstMedia, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <View style={styles.card}>
      <View style={[styles.media, { minHeight: width / aspectRatio }]}>
        {post.mediaType === "video" ? (
          <PostVideo key={post.id} postId={post.id} video={firstMedia} isPlaying={isVideoPlaying} />
        ) : (
          <PhotoCarousel key={post.id} photos={post.media} width={width} />
        )}
        <Scrim edge="top" style={[styles.section, styles.topScrim]}>
          {header}
        </Scrim>
        {isTextOnMedia && (
          <Scrim edge="bottom" style={[styles.section, styles.bottomScrim]}>
            {body}
          </Scrim>
        )}
      </View>
      {!isTextOnMedia && <View style={styles.section}>{body}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    borderRadius: radii.media,
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
  media: { justifyContent: "space-between", backgroundColor: colors.surfaceVariant },
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  topScrim: { paddingBottom: 0 },
  bottomScrim: { paddingTop: 0 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    marginRight: -spacing.xs,
    pointerEvents: "box-none",
  },
}));
