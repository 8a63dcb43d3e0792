import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MINUTE_MS } from "@domain/time";
import { getFirstName } from "@domain/accounts/getFirstName";
import { UserAvatar } from "@/components/people/UserAvatar";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { NotificationBell } from "@/features/notifications/NotificationBell";
import { useSession } from "@/hooks/contexts";
import { useUniversity } from "@/hooks/useAccount";
import { useNow } from "@/hooks/useNow";
import { useOwnUser } from "@/hooks/useUser";
import { spacing } from "@/styles/metrics";

/** On a narrower screen the avatar gives its room to the greeting. */
const MIN_WIDTH_WITH_AVATAR = 360;
/** The three buttons leave no room for larger titles. */
const MAX_FONT_SCALE = 1.2;

function getPartOfDay(time: number) {
  const hour = new Date(time).getHours();
  if (hour >= 5 && hour < 12) return "morning";
  return hour >= 12 && hour < 18 ? "afternoon" : "evening";
}

export function FeedHeader() {
  const { t } = useTranslation(["feed", "common"]);
  const navigation = useNavigation();
  const { userId } = useSession();
  const { width } = useWindowDimensions();
  const university = useUniversity();
  const user = useOwnUser();
  const name = user ? getFirstName(user.displayName) : undefined;
  const partOfDay = getPartOfDay(useNow(MINUTE_MS));

  return (
    <View style={styles.header}>
      {width >= MIN_WIDTH_WITH_AVATAR && (
        <Touchable
          aria-label={t("header.ownProfile")}
          hitSlop={spacing.xs}
          onPress={() => navigation.navigate("Tabs", { screen: "Profile" })}
        >
          <UserAvatar userId={userId} />
        </Touchable>
      )}
      <View style={styles.titles}>
        <Text
          variant="caption"
          tone="onSurfaceCaption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {university?.name}
        </Text>
        <Text
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {name ? t(`header.${partOfDay}`, { name }) : t("common:appName")}
        </Text>
      </View>
      <IconButton
        icon="search"
        label={t("header.search")}
        onPress={() => navigation.navigate("PeopleSearch")}
      />
      <NotificationBell />
      <IconButton
        icon="add"
        variant="violet"
        label={t("header.newPost")}
        onPress={() => navigation.navigate("Composer")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
