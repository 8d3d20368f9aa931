import { radius } from "@themes";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 110;
// A quick flick counts for the distance that it would cover in this time.
const VELOCITY_PROJECTION_SECONDS = 0.15;

/** Follows the finger. A swipe down calls `onDismiss`; a swipe left or right calls `onStep` with 1 or -1. */
export function SwipeContainer({ onDraggingChange, onDismiss, onStep, children }) {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    borderRadius: interpolate(offsetY.get(), [0, SWIPE_DISTANCE], [0, radius.sheet], "clamp"),
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: interpolate(offsetY.get(), [0, 4 * SWIPE_DISTANCE], [1, 0.8], "clamp") },
    ],
  }));

  const verticalPan = Gesture.Pan()
    .withTestId("viewer-vertical-pan")
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(onDraggingChange, true))
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY + velocityY * VELOCITY_PROJECTION_SECONDS > SWIPE_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0));
        scheduleOnRN(onDraggingChange, false);
      }
    });

  const horizontalPan = Gesture.Pan()
    .withTestId("viewer-horizontal-pan")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onDraggingChange, true))
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (Math.abs(distance) > SWIPE_DISTANCE) {
        scheduleOnRN(onStep, -Math.sign(distance));
        // The next author slides in from the opposite side.
        offsetX.set(-translationX);
      }
      offsetX.set(withTiming(0));
      scheduleOnRN(onDraggingChange, false);
    });

  return (
    <GestureDetector gesture={Gesture.Race(verticalPan, horizontalPan)}>
      <Animated.View style={[styles.container, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
});
