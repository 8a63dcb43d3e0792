import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "@/components/ui/Icon";
import { spacing } from "@/styles/metrics";

const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;

interface SwipeToReplyProps {
  testId: string;
  isEnabled: boolean;
  onReply(): void;
  children: ReactNode;
}

export function SwipeToReply({ testId, isEnabled, onReply, children }: SwipeToReplyProps) {
  const distance = useSharedValue(0);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testId)
        .enabled(isEnabled)
        .activeOffsetX(spacing.gutter)
        .failOffsetY([-spacing.md, spacing.md])
        // The edge belongs to the system's back gesture.
        .hitSlop({ left: -spacing.xl })
        .onUpdate(({ translationX }) => distance.set(clamp(translationX, 0, MAX_DISTANCE)))
        .onEnd(({ translationX }, isCompleted) => {
          if (isCompleted && translationX >= REPLY_DISTANCE) scheduleOnRN(onReply);
          distance.set(withTiming(0));
        }),
    [testId, isEnabled, onReply, distance],
  );
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));
  const hintStyle = useAnimatedStyle(() => ({ opacity: distance.get() / REPLY_DISTANCE }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.hint, hintStyle]}>
          <Icon name="reply" tone="link" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hint: { position: "absolute", top: 0, bottom: 0, left: spacing.xl, justifyContent: "center" },
});
