import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useDisplayName } from "@/hooks/useUser";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";

/** Above the first bubble of a cluster in a group or a plan's chat. */
export function SenderName({ userId, isHost }: { userId: string; isHost: boolean }) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  return (
    <Touchable
      hitSlop={spacing.md}
      onPress={() => navigation.navigate("UserProfile", { userId })}
      style={styles.sender}
    >
      <Text variant="captionStrong" tone="onSurfaceVariant" numberOfLines={1} style={styles.name}>
        {useDisplayName(userId)}
      </Text>
      {isHost && (
        <View style={styles.hostTag}>
          <Text variant="micro" color={accents.yellow.onFill}>
            {t("bubble.host")}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sender: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  name: { flexShrink: 1 },
  hostTag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: accents.yellow.fill,
  },
});
