import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import type { IconRole } from "@/components/ui/iconGlyphs";
import { useTabBarOffset } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useUnreadChatCount } from "@/features/chats/useUnreadChatCount";
import { playSelectionHaptic } from "@/services/haptics";
import { accents, type AccentName } from "@/styles/colors";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles, useTheme } from "@/styles/theme";
import type { TabName } from "./routes";

interface Tab {
  name: TabName;
  icon: IconRole;
  accent: AccentName;
}

const TABS: Tab[] = [
  { name: "Feed", icon: "feed", accent: "violet" },
  { name: "Plans", icon: "plans", accent: "yellow" },
  { name: "Chats", icon: "chats", accent: "pink" },
  { name: "Assistant", icon: "assistant", accent: "blue" },
  { name: "Profile", icon: "profile", accent: "lime" },
];

export function TabCapsule({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const unreadChatCount = useUnreadChatCount();

  function selectTab(name: TabName) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // Lists listen for this event to scroll to their top.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    playSelectionHaptic();
    navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { bottom }]}>
      <View role="tablist" style={styles.capsule}>
        <View style={styles.backdrop}>
          <BlurView tint="dark" style={StyleSheet.absoluteFill} />
          <View style={styles.tint} />
        </View>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={state.routes[state.index]?.name === tab.name}
            unreadCount={tab.name === "Chats" ? unreadChatCount : 0}
            onPress={() => selectTab(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  unreadCount: number;
  onPress(): void;
}

function TabButton({ tab, isSelected, unreadCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, onFill } = accents[tab.accent];
  const label = t(`tabs.${tab.name}`);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={unreadCount > 0 ? t("unreadCount", { count: unreadCount }) : undefined}
      onPress={onPress}
      style={[styles.tab, isSelected && [styles.selectedTab, { backgroundColor: fill }]]}
    >
      <Icon name={tab.icon} color={isSelected ? onFill : colors.onCapsule} />
      {isSelected ? (
        <Text
          variant="label"
          color={onFill}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </Text>
      ) : (
        <View style={styles.badge}>
          <Badge count={unreadCount} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  capsule: {
    height: sizes.tabCapsule,
    maxWidth: "100%",
    flexDirection: "row",
    padding: 6,
    borderRadius: radii.full,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  backdrop: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.capsuleOutline,
  },
  tint: { flex: 1, backgroundColor: colors.capsule },
  tab: {
    flexBasis: 52,
    flexShrink: 1,
    width: 52,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: radii.full,
  },
  selectedTab: { flexBasis: "auto", flexShrink: 0, width: "auto", paddingHorizontal: spacing.md },
  label: { paddingRight: spacing.xxs },
  badge: { position: "absolute", top: spacing.xxs, right: spacing.xxs },
}));
