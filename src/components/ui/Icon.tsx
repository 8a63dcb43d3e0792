import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ColorName } from "@/styles/colors";
import { useTheme } from "@/styles/theme";
import { iconGlyphs, type IconRole } from "./iconGlyphs";

const ICON_SIZES = { tiny: 14, small: 18, medium: 22, large: 28, huge: 64 };

export const iconFont = MaterialCommunityIcons.font;

interface IconProps {
  name: IconRole;
  size?: keyof typeof ICON_SIZES;
  tone?: ColorName;
  /** Replaces `tone`, for an icon on an accent. */
  color?: string;
}

/** Decorative: the control or row around it carries the accessibility label. */
export function Icon({ name, size = "medium", tone = "onSurface", color }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={iconGlyphs[name]}
      size={ICON_SIZES[size]}
      color={color ?? colors[tone]}
    />
  );
}
