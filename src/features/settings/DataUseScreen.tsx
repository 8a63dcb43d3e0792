import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Header } from "@/components/ui/Header";
import { IconDisc } from "@/components/ui/ListRow";
import { ScrollScreen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

const TOPICS = [
  { key: "chats", icon: "locked", variant: "pink" },
  { key: "campus", icon: "university", variant: "violet" },
  { key: "account", icon: "mail", variant: "lime" },
  { key: "location", icon: "location", variant: "yellow" },
  { key: "assistant", icon: "assistant", variant: "blue" },
  { key: "translation", icon: "translate", variant: "pink" },
  { key: "delivery", icon: "notifications", variant: "yellow" },
  { key: "reports", icon: "report", variant: "blue" },
  { key: "deletion", icon: "delete", variant: "muted" },
] as const;

export function DataUseScreen() {
  const { t } = useTranslation("settings");
  const styles = useStyles();
  return (
    <ScrollScreen header={<Header title={t("data.title")} />}>
      <Text tone="onSurfaceVariant">{t("data.introduction")}</Text>
      <View style={styles.topics}>
        {TOPICS.map(({ key, icon, variant }) => (
          <View key={key} style={styles.topic}>
            <View style={styles.heading}>
              <IconDisc icon={icon} variant={variant} />
              <Text role="heading" variant="bodyStrong" style={styles.title}>
                {t(`data.topics.${key}.title`)}
              </Text>
            </View>
            <Text variant="bodySmall" tone="onSurfaceVariant">
              {t(`data.topics.${key}.text`)}
            </Text>
          </View>
        ))}
      </View>
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  topics: { gap: spacing.sm },
  topic: {
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
}));
