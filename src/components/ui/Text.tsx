import type { TextProps as NativeTextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";
import type { ColorName } from "@/styles/colors";
import { useTheme } from "@/styles/theme";
import { typography, type TextVariant } from "@/styles/typography";

/** Display type is already large; scaling it further would leave one word on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  wordmark: 1.3,
  title: 1.3,
  subtitle: 1.5,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A theme colour. */
  tone?: ColorName;
  /** Replaces `tone`, for text on an accent (`accents.pink.onFill`). */
  color?: string;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  tone = "onSurface",
  color,
  align,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        typography[variant],
        { color: color ?? colors[tone] },
        align && { textAlign: align },
        style,
      ]}
    >
      {children}
    </PaperText>
  );
}
