import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import type { MediaReference } from "@domain/media/mediaReference";
import { VideoPlayer } from "@/components/media/VideoPlayer";
import { formatDuration } from "@/locales/formatTime";
import { MediaTag } from "./MediaTag";

interface PostVideoProps {
  postId: string;
  video: MediaReference;
  isPlaying: boolean;
}

/** Fills its parent. It plays muted, and never by itself under reduced motion. */
export function PostVideo({ postId, video, isPlaying }: PostVideoProps) {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  const isAutoplaying = !useReducedMotion() && isPlaying;
  return (
    <Pressable
      role="button"
      aria-label={t("video.open")}
      onPress={() => navigation.navigate("VideoViewer", { postId })}
      style={StyleSheet.absoluteFill}
    >
      <VideoPlayer
        reference={video}
        isPlaying={isAutoplaying}
        isMuted
        style={StyleSheet.absoluteFill}
      />
      <MediaTag
        icon={isAutoplaying ? "soundOff" : "play"}
        label={formatDuration(video.durationSec ?? 0)}
      />
    </Pressable>
  );
}
