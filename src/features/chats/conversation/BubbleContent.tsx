import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { LinkedText } from "@/components/ui/LinkedText";
import { Text } from "@/components/ui/Text";
import { AttachmentContent } from "@/features/attachments/AttachmentContent";
import { spacing } from "@/styles/metrics";
import type { DisplayedMessage } from "../displayedMessages";
import { useDescription } from "../useDescription";
import { useThreadActions } from "./threadContext";

interface BubbleContentProps {
  message: DisplayedMessage;
  isOwn: boolean;
  /** The message's time and status. */
  meta: ReactNode;
}

export function BubbleContent({ message, isOwn, meta }: BubbleContentProps) {
  const { openMenu } = useThreadActions();
  const { id, content, pending } = message;
  if (content.kind === "text") {
    return (
      <View style={styles.textLine}>
        <LinkedText tone={isOwn ? "white" : "onSurface"} style={styles.text}>
          {content.text}
        </LinkedText>
        {meta}
      </View>
    );
  }
  if ("media" in content || "staged" in content) {
    return (
      // The key resets a player's state when the list reuses this row for another message.
      <AttachmentContent
        key={id}
        messageId={id}
        content={content}
        progress={pending?.progress}
        isOwn={isOwn}
        meta={meta}
        onLongPress={() => openMenu(id)}
      />
    );
  }
  return <MissingContent message={message} />;
}

/** Stands in for a message that was deleted or cannot be decrypted. */
function MissingContent({ message }: { message: DisplayedMessage }) {
  const { text, icon } = useDescription(message);
  return (
    <View style={styles.missing}>
      {icon && <Icon name={icon} size="small" tone="onSurfaceCaption" />}
      <Text variant="bodySmall" tone="onSurfaceCaption" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The time shares the line of a short text, and wraps below a long one.
  textLine: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  text: { maxWidth: "100%", flexShrink: 1 },
  missing: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
