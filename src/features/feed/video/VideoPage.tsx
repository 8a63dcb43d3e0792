import { useNavigation } from "@react-navigation/native";
import { memo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import type { Post } from "@domain/feed/post";
import { Scrim } from "@/components/media/Scrim";
import { VideoPlayer } from "@/components/media/VideoPlayer";
import { VideoSeekBar } from "@/components/media/VideoSeekBar";
import type { PlaybackHandle } from "@/components/media/VideoSurface";
import { Icon } from "@/components/ui/Icon";
import { useBottomInset } from "@/components/ui/Screen";
import { useSession } from "@/hooks/contexts";
import { useLiveItem } from "@/hooks/useEntryList";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { PostActions } from "../card/PostActions";
import { PostAuthor } from "../card/PostAuthor";
import { PostMenu } from "../card/PostMenu";
import { PostText } from "../card/PostText";
import { getFeedList } from "../postLists";

interface VideoPageProps {
  post: Post;
  height: number;
  isVisible: boolean;
  isMuted: boolean;
}

/** One screen of the video viewer. A tap pauses it. */
export const VideoPage = memo(function VideoPage(props: VideoPageProps) {
  const { post, height, isVisible, isMuted } = props;
  const { t } = useTranslation("media");
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const [isPaused, setIsPaused] = useState(false);
  const playbackRef = useRef<PlaybackHandle>(null);
  const progress = useSharedValue(0);
  useLiveItem(getFeedList(useSession()), post.id);
  if (isPaused && !isVisible) setIsPaused(false);

  const [video] = post.media;
  if (!video) return null;
  const openPost = () => navigation.navigate("PostDetail", { postId: post.id });

  return (
    <View aria-hidden={!isVisible} style={[styles.page, { height }]}>
      <Pressable
        role="button"
        aria-label={t(isPaused ? "viewer.play" : "viewer.pause")}
        onPress={() => setIsPaused(!isPaused)}
        style={[StyleSheet.absoluteFill, styles.centered]}
      >
        <VideoPlayer
          reference={video}
          playbackRef={playbackRef}
          isPlaying={isVisible && !isPaused}
          isMuted={isMuted}
          contentFit={video.height > video.width ? "cover" : "contain"}
          onProgress={(fraction) => progress.set(fraction)}
          style={StyleSheet.absoluteFill}
        />
        {isPaused && (
          <View style={styles.pausedSign}>
            <Icon name="play" size="huge" tone="onMedia" />
          </View>
        )}
      </Pressable>
      <View style={styles.actions}>
        <PostActions post={post} variant="media" isVertical onPressComments={openPost} />
      </View>
      <Scrim edge="bottom" style={[styles.details, { paddingBottom }]}>
        <View style={styles.authorRow}>
          <PostAuthor post={post} isOnMedia />
          <PostMenu post={post} variant="media" />
        </View>
        <PostText text={post.text} ground="media" onOpen={openPost} />
        <View style={styles.track}>
          <VideoSeekBar
            playbackRef={playbackRef}
            progress={progress}
            durationSec={video.durationSec ?? 0}
          />
        </View>
      </Scrim>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  page: { justifyContent: "flex-end" },
  centered: { alignItems: "center", justifyContent: "center" },
  pausedSign: {
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.mediaControl,
  },
  // The buttons overlap the fade of the scrim, and line up with the menu button.
  actions: {
    zIndex: 1,
    alignSelf: "flex-end",
    marginRight: spacing.gutter,
    marginBottom: spacing.md,
  },
  details: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  authorRow: { flexDirection: "row", justifyContent: "space-between", gap: spacing.sm },
  // The track's touch target is taller than it looks.
  track: { flexDirection: "row", marginVertical: -spacing.md },
}));
