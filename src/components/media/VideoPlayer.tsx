import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { MediaReference } from "@domain/media/mediaReference";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { MediaImage } from "./MediaImage";
import { MediaSpinner } from "./MediaSpinner";
import { ReloadTile } from "./ReloadTile";
import { useMediaUri } from "./useMediaUri";
import { VideoSurface, type PlaybackProps } from "./VideoSurface";

interface VideoPlayerProps extends PlaybackProps {
  reference: MediaReference;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * Shows the poster frame, and downloads the video once `isPlaying` is first true. It has no
 * controls, and it pauses by itself while its screen or the app is not in front.
 */
export function VideoPlayer({ style, accessibilityLabel, ...props }: VideoPlayerProps) {
  const { reference, isPlaying, contentFit } = props;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [startedKey, setStartedKey] = useState<string>();
  if (isPlaying && startedKey !== reference.key) setStartedKey(reference.key);

  return (
    <View style={[styles.frame, style]}>
      <MediaImage
        reference={reference}
        contentFit={contentFit}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
      {startedKey === reference.key && (
        <DownloadedVideo
          {...props}
          key={reference.key}
          isPlaying={isPlaying && isFocused && isAppActive}
        />
      )}
    </View>
  );
}

function DownloadedVideo({
  reference,
  ...playback
}: PlaybackProps & { reference: MediaReference }) {
  const { uri, hasFailed, reload, reportError } = useMediaUri(reference, "full");
  if (hasFailed) return <ReloadTile onPress={reload} />;
  if (uri) return <VideoSurface {...playback} uri={uri} onError={reportError} />;
  return <MediaSpinner />;
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
