import { accents, type AccentName } from "@/styles/colors";
import { useTheme } from "@/styles/theme";

export type ControlVariant =
  AccentName | "surface" | "muted" | "inverse" | "ink" | "media" | "plain" | "danger";

/** The fill and content colours of a button, chip or icon disc. */
export function useControlColors(variant: ControlVariant): { fill: string; onFill: string } {
  const { colors } = useTheme();
  const variants = {
    ...accents,
    surface: { fill: colors.surface, onFill: colors.onSurface },
    muted: { fill: colors.surfaceVariant, onFill: colors.onSurface },
    inverse: { fill: colors.onSurface, onFill: colors.background },
    ink: { fill: colors.ink, onFill: colors.white },
    media: { fill: colors.mediaControl, onFill: colors.onMedia },
    plain: { fill: colors.transparent, onFill: colors.onSurface },
    danger: { fill: colors.danger, onFill: colors.white },
  };
  return variants[variant];
}
