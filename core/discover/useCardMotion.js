import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** How far the next card shows under the top one. */
export const STACK_OFFSET = 14;
const STACK_SCALE_STEP = 0.08;
const MAX_TILT_DEGREES = 14;
const PAN_ACTIVATION_DISTANCE = 10;
const SWIPE_TO_WIDTH_RATIO = 0.28;
const EXIT_TO_WIDTH_RATIO = 1.5;
// A flick counts as the distance that the card would travel in this time.
const PROJECTION_SECONDS = 0.15;
const SLIDE_TIMING = { duration: 320, easing: Easing.out(Easing.quad) };

/**
 * The gestures and the animation of one card, on the UI thread. `state` is "top", "next", "liked" or "passed".
 * `swipeRatio` reaches 1 where a release likes the vehicle, and -1 where it passes.
 */
export function useCardMotion({ vehicleId, state, onSwipe, onTap }) {
  const { width } = useWindowDimensions();
  const swipeDistance = width * SWIPE_TO_WIDTH_RATIO;
  const restingX = width * ({ liked: EXIT_TO_WIDTH_RATIO, passed: -EXIT_TO_WIDTH_RATIO }[state] ?? 0);
  const restingDepth = state === "next" ? 1 : 0;
  const offsetX = useSharedValue(restingX);
  const offsetY = useSharedValue(0);
  const depth = useSharedValue(restingDepth);
  const swipeRatio = useDerivedValue(() => offsetX.get() / swipeDistance);

  useEffect(() => {
    offsetX.set(withTiming(restingX, SLIDE_TIMING));
    offsetY.set(withTiming(0, SLIDE_TIMING));
    depth.set(withTiming(restingDepth, SLIDE_TIMING));
  }, [restingX, restingDepth, offsetX, offsetY, depth]);

  const pan = Gesture.Pan()
    .withTestId(`pan-${vehicleId}`)
    .enabled(state === "top")
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX, translationY }) => {
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      // A card flicked back towards the centre is not swiped to the other side.
      const isMovingOut = Math.sign(projectedX) === Math.sign(translationX);
      if (isReleased && isMovingOut && Math.abs(projectedX) >= swipeDistance) {
        scheduleOnRN(onSwipe, projectedX > 0);
      } else {
        offsetX.set(withSpring(0));
        offsetY.set(withSpring(0));
      }
    });
  const tap = Gesture.Tap()
    .enabled(state === "top")
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() + depth.get() * STACK_OFFSET },
      { rotate: `${(offsetX.get() / width) * MAX_TILT_DEGREES}deg` },
      { scale: 1 - depth.get() * STACK_SCALE_STEP },
    ],
  }));

  return { gesture: Gesture.Race(pan, tap), motionStyle, swipeRatio };
}
