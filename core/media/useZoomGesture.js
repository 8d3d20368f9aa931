import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_ZOOM_SCALE = 5;
const MAX_TAP_DISTANCE = 24;

function clampOffset(offset, contentLength, frameLength) {
  "worklet";
  const maxOffset = Math.max((contentLength - frameLength) / 2, 0);
  return clamp(offset, -maxOffset, maxOffset);
}

/**
 * Pinch, double-tap and pan for content of `contentSize` centred in `frameSize`. The parent holds `isZoomed`, so that
 * a button can also change it. Returns the frame's `gesture` and the content's `zoomStyle`.
 */
export function useZoomGesture({ frameSize, contentSize, isZoomed, onZoomChange }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    } else if (scale.get() === 1) {
      scale.set(withTiming(DEFAULT_ZOOM_SCALE));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  // Returns the offset at which the content under the frame's point (x, y) stays in place at `nextScale`.
  const computeOffset = (x, y, nextScale) => {
    "worklet";
    const ratio = nextScale / scale.get();
    const nextX = (x - frameSize.width / 2) * (1 - ratio) + offsetX.get() * ratio;
    const nextY = (y - frameSize.height / 2) * (1 - ratio) + offsetY.get() * ratio;
    return {
      x: clampOffset(nextX, contentSize.width * nextScale, frameSize.width),
      y: clampOffset(nextY, contentSize.height * nextScale, frameSize.height),
    };
  };

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_ZOOM_SCALE);
      const offset = computeOffset(focalX, focalY, nextScale);
      scale.set(nextScale);
      offsetX.set(offset.x);
      offsetY.set(offset.y);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, contentSize.width * scale.get(), frameSize.width));
      offsetY.set(clampOffset(offsetY.get() + changeY, contentSize.height * scale.get(), frameSize.height));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        const offset = computeOffset(x, y, DEFAULT_ZOOM_SCALE);
        scale.set(withTiming(DEFAULT_ZOOM_SCALE));
        offsetX.set(withTiming(offset.x));
        offsetY.set(withTiming(offset.y));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
