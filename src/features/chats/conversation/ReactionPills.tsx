import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { UserRow } from "@/components/people/UserRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import type { Reaction } from "./reactions";

/** The reactions under a bubble. A tap lists who reacted. */
export function ReactionPills({ reactions }: { reactions: Reaction[] }) {
  const { t } = useTranslation("chats");
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = reactions.map(({ emoji, userIds }) => `${emoji} ${userIds.length}`).join(", ");

  return (
    <>
      <Touchable
        aria-label={t("reactions.summary", { summary })}
        hitSlop={spacing.sm}
        onPress={() => setIsSheetOpen(true)}
        style={styles.pills}
      >
        {reactions.map(({ emoji, userIds }) => (
          <View key={emoji} style={styles.pill}>
            <Text variant="bodySmall">{emoji}</Text>
            {userIds.length > 1 && <Text variant="captionStrong">{userIds.length}</Text>}
          </View>
        ))}
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("reactions.title")}
      >
        {reactions.flatMap(({ emoji, userIds }) =>
          userIds.map((userId) => (
            <UserRow
              key={userId}
              userId={userId}
              trailing={<Text variant="heading">{emoji}</Text>}
            />
          )),
        )}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pills: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginTop: -spacing.xs - spacing.xxs,
    marginHorizontal: spacing.sm,
  },
  pill: {
    minHeight: 28,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm - spacing.xxs,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surfaceVariant,
  },
}));
