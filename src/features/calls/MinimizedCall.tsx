import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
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
/** Keeps the pill clear of the tab capsule and of a chat's message field. */
const FOOTER_CLEARANCE = sizes.tabCapsule + spacing.xxl + sizes.touchTarget;

/** A pill at the edge of any screen that leads back to the call. Dragging it uncovers what is below. */
export function MinimizedCall({ activeCall }: { activeCall: ActiveCall }) {
  const { t } = useTranslation("calls");
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const top = insets.top + HEADER_CLEARANCE;
  const maxOffsetY = useWindowDimensions().height - insets.bottom - FOOTER_CLEARANCE - top;
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const drag = Gesture.Pan()
    .withTestId("minimized-call-drag")
    .onChange(({ changeY }) => offsetY.set(clamp(offsetY.get() + changeY, 0, maxOffsetY)));

  return (
    <WindowOverlay>
      <GestureDetector gesture={drag}>
        <Animated.View testID="minimized-call" style={[styles.anchor, { top }, dragStyle]}>
          <Touchable
            aria-label={t("returnToCall")}
            onPress={() => navigation.navigate("Call", undefined, { pop: true })}
            style={styles.pill}
          >
            <Icon name="call" size="small" color={accents.lime.onFill} />
            <Text variant="label" color={accents.lime.onFill}>
              <CallStatusText activeCall={activeCall} />
            </Text>
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", right: spacing.gutter },
  pill: {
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
