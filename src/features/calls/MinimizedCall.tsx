import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { WindowOverlay } from "@/components/ui/WindowOverlay";
import { accents, darkColors } from "@/styles/colors";
import { radii, sizes, spacing } from "@/styles/metrics";
import type { ActiveCall } from "./activeCall";
import { CallStatusText } from "./CallStatus";

/** Keeps the pill clear of a screen's header. */
const HEADER_CLEARANCE = 68;

/** A pill at the edge of any screen that leads back to the call. */
export function MinimizedCall({ activeCall }: { activeCall: ActiveCall }) {
  const { t } = useTranslation("calls");
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <WindowOverlay>
      <Touchable
        aria-label={t("returnToCall")}
        onPress={() => navigation.navigate("Call", undefined, { pop: true })}
        style={[styles.pill, { top: top + HEADER_CLEARANCE }]}
      >
        <Icon name="call" size="small" color={accents.lime.onFill} />
        <Text variant="label" color={accents.lime.onFill}>
          <CallStatusText activeCall={activeCall} />
        </Text>
      </Touchable>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: "absolute",
    right: spacing.gutter,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.full,
    backgroundColor: accents.lime.fill,
    boxShadow: `0 4px 16px ${darkColors.shadow}`,
  },
});
