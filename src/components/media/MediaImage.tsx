import { View, type StyleProp, type ViewStyle } from "react-native";
import type { MediaReference } from "@domain/media/mediaReference";

interface MediaImageProps {
  reference: MediaReference;
  /** Grids and avatars load the thumbnail. */
  rendition?: "full" | "thumbnail";
  contentFit?: "cover" | "contain";
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({ style }: MediaImageProps) {
  return <View style={style} />;
}
