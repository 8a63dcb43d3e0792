import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSession } from "@/hooks/contexts";
import { formatDate } from "@/locales/formatTime";
import { spacing } from "@/styles/metrics";
import type { DisplayedMessage } from "../displayedMessages";
import { useDescription } from "../useDescription";

export const SystemRow = memo(function SystemRow({ message }: { message: DisplayedMessage }) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const { userId } = useSession();
  const { text, icon, isAlert } = useDescription(message);
  const { conversationId, senderId, sentAt, content } = message;
  const eventType = content.kind === "system" && content.event.type;

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        {icon && <Icon name={icon} size="small" tone={isAlert ? "error" : "onSurfaceCaption"} />}
        <Text variant="caption" tone="onSurfaceVariant" align="center" style={styles.text}>
          {text}
        </Text>
        {eventType === "call" && (
          <Text variant="caption" tone="onSurfaceCaption">
            · {formatDate(sentAt, "time")}
          </Text>
        )}
      </View>
      {eventType === "keyChanged" && senderId !== userId && (
        <Touchable
          hitSlop={spacing.gutter}
          onPress={() => navigation.navigate("SafetyNumber", { conversationId, userId: senderId })}
        >
          <Text variant="captionStrong" tone="link">
            {t("thread.verifyKey")}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  line: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
