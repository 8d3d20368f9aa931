import { useEffect, useEffectEvent, useRef } from "react";
import { cancelAnimation, Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";

/** Returns a shared value that goes from 0 to 1 in `durationMs`, advancing only while `isRunning`, then calls `onEnd`. */
export function useStoryProgress({ durationMs, isRunning, onEnd }) {
  const progress = useSharedValue(0);
  const elapsedMsRef = useRef(0);
  const handleEnd = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const startedAt = Date.now();
    const remainingMs = Math.max(durationMs - elapsedMsRef.current, 0);
    const timer = setTimeout(() => handleEnd(), remainingMs);
    // The bar tells the time that is left, so it also moves when motion is reduced.
    progress.set(withTiming(1, { duration: remainingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
      elapsedMsRef.current += Date.now() - startedAt;
    };
  }, [durationMs, isRunning, progress]);

  return progress;
}
