import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { UserAvatar } from "@/components/people/UserAvatar";
import { LinkedText } from "@/components/ui/LinkedText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useDisplayName } from "@/hooks/useUser";
import { spacing } from "@/styles/metrics";

interface CommentLayoutProps {
  authorId: string;
  text: string;
  /** The comment's age, or its sending state. */
  caption: string;
  hasFailed?: boolean;
  /** Buttons, at the right. */
  children?: ReactNode;
}

export function CommentLayout({
  authorId,
  text,
  caption,
  hasFailed,
  children,
}: CommentLayoutProps) {
  const navigation = useNavigation();
  const name = useDisplayName(authorId);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={name}
        hitSlop={spacing.xs}
        onPress={() => navigation.navigate("UserProfile", { userId: authorId })}
      >
        <UserAvatar userId={authorId} />
      </Touchable>
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone={hasFailed ? "error" : "onSurfaceCaption"}>
            {caption}
          </Text>
        </View>
        <LinkedText selectable>{text}</LinkedText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, gap: spacing.xxs },
  byline: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  buttons: { flexDirection: "row" },
});
