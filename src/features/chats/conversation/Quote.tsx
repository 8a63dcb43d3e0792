import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { accents } from "@/styles/colors";
import { spacing } from "@/styles/metrics";
import { useTheme } from "@/styles/theme";
import type { DisplayedMessage } from "../displayedMessages";
import { useDescription } from "../useDescription";
import { useShortName } from "../useNames";

interface QuoteProps {
  title?: string;
  text: string;
  /** It is inside one of the user's own bubbles. */
  isOnAccent?: boolean;
}

export function Quote({ title, text, isOnAccent }: QuoteProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.quote}>
      <View
        style={[styles.bar, { backgroundColor: isOnAccent ? accents.lime.fill : colors.link }]}
      />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="captionStrong" tone={isOnAccent ? "white" : "link"} numberOfLines={1}>
            {title}
          </Text>
        )}
        <Text variant="caption" tone={isOnAccent ? "white" : "onSurfaceVariant"} numberOfLines={2}>
          {text}
        </Text>
      </View>
    </View>
  );
}

export function MessageQuote({
  message,
  isOnAccent,
}: {
  message: DisplayedMessage;
  isOnAccent?: boolean;
}) {
  const title = useShortName(message.senderId);
  const { text } = useDescription(message);
  return <Quote title={title} text={text} isOnAccent={isOnAccent} />;
}

const styles = StyleSheet.create({
  quote: { flexDirection: "row", gap: spacing.sm, paddingVertical: spacing.xxs },
  bar: { width: 3, borderRadius: spacing.xxs },
  texts: { flexShrink: 1 },
});
