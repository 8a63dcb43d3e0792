import { Image } from "expo-image";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { MediaReference, Rendition } from "@domain/media/mediaReference";
import { MediaSpinner } from "./MediaSpinner";
import { ReloadTile } from "./ReloadTile";
import { useMediaUri } from "./useMediaUri";

const FADE_DURATION_MS = 150;

interface MediaImageProps {
  /** A photo, or a video for its poster frame. */
  reference: MediaReference;
  /** Grids and avatars load the thumbnail. */
  rendition?: Rendition;
  contentFit?: "cover" | "contain";
  /** Without it the picture is decorative. */
  accessibilityLabel?: string;
  /** Shows a spinner while it loads, for a picture that fills the screen. */
  hasSpinner?: boolean;
  /** Called when the picture has replaced its placeholder. */
  onLoad?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the placeholder, then the decrypted picture, or the tap-to-reload tile after three retries. */
export function MediaImage({
  reference,
  rendition = "full",
  contentFit = "cover",
  accessibilityLabel,
  hasSpinner = false,
  onLoad,
  style,
}: MediaImageProps) {
  const { uri, hasFailed, reload, reportError } = useMediaUri(
    reference,
    reference.kind === "video" ? "thumbnail" : rendition,
  );
  const { key, placeholder, width, height } = reference;
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={uri ? { uri } : null}
        placeholder={placeholder ? { blurhash: placeholder, ...getBlurSize(width, height) } : null}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        // A disk cache would keep decrypted copies that sign-out does not erase.
        cachePolicy="memory"
        recyclingKey={key}
        transition={FADE_DURATION_MS}
        accessible={accessibilityLabel !== undefined}
        accessibilityLabel={accessibilityLabel}
        // Without a source, these events could only be about the placeholder.
        onLoad={uri ? onLoad : undefined}
        onError={uri ? reportError : undefined}
        style={StyleSheet.absoluteFill}
      />
      {hasSpinner && !uri && !hasFailed && <MediaSpinner />}
      {hasFailed && <ReloadTile onPress={reload} />}
    </View>
  );
}

/** The size to decode a placeholder at: small, and in the picture's proportions. */
function getBlurSize(width: number, height: number) {
  const scale = 24 / Math.max(width, height, 1);
  return { width: Math.ceil(width * scale) || 1, height: Math.ceil(height * scale) || 1 };
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
