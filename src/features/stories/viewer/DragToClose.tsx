import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 16;
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 900;
const TRANSITION_DURATION_MS = 400;

interface DragToCloseProps {
  onDraggingChange(isDragging: boolean): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows a downward drag, and closes the screen after a long or a fast one. */
export function DragToClose({ onDraggingChange, style, children }: DragToCloseProps) {
  const { goBack } = useNavigation();
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const drag = Gesture.Pan()
    .withTestId("story-drag")
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(onDraggingChange, true))
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      const isClosing = translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY;
      if (isClosing) scheduleOnRN(goBack);
      // It returns even then, because an unsent reply can keep the screen open.
      offsetY.set(withDelay(isClosing ? TRANSITION_DURATION_MS : 0, withSpring(0)));
      scheduleOnRN(onDraggingChange, false);
    });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
