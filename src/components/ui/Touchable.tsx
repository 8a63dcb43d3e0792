import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { DISABLED_OPACITY } from "@/styles/metrics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 180, dampingRatio: 0.8 };

interface TouchableProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. Reanimated skips the spring under reduced motion. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  const pressDepth = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - 0.03 * pressDepth.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressDepth.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressDepth.set(withSpring(0, PRESS_SPRING))}
      style={[style, disabled && styles.disabled, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: DISABLED_OPACITY } });
