import { accents } from "@/styles/colors";
import { useTheme } from "@/styles/theme";

export type BubbleColors = ReturnType<typeof useBubbleColors>;

/** The colours of a voice note inside the user's own violet bubble, or inside a plain one. */
export function useBubbleColors(isOwn: boolean) {
  const { colors } = useTheme();
  const { fill, onFill } = accents.violet;
  return isOwn
    ? {
        text: onFill,
        caption: onFill,
        accent: onFill,
        error: onFill,
        divider: colors.mediaTrack,
        button: onFill,
        onButton: fill,
      }
    : {
        text: colors.onSurface,
        caption: colors.onSurfaceCaption,
        accent: colors.link,
        error: colors.error,
        divider: colors.outline,
        button: fill,
        onButton: onFill,
      };
}
