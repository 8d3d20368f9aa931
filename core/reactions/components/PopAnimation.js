import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

/** Scales `children` up and back, once, when it mounts. */
export function PopAnimation({ children }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSequence(withTiming(1.35, { duration: 90 }), withSpring(1)));
  }, [scale]);

  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
