import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { OverlayLabel } from "./OverlayLabel";

const MAX_SHORT_TEXT_LENGTH = 40;
const FONT_SIZE_TO_WIDTH_RATIOS = { short: 0.088, long: 0.064 };
// The controls of the editor and of the viewer cover the canvas outside this range.
const MIN_Y = 0.16;
const MAX_Y = 0.7;

function clampPosition({ x, y }, widthFraction) {
  "worklet";
  return { x: clamp(x, widthFraction / 2, 1 - widthFraction / 2), y: clamp(y, MIN_Y, MAX_Y) };
}

/** The text of a story, centred on `overlay.x` and `overlay.y`. With `onMove` and `onPress` it can be dragged and tapped. */
export function TextOverlay({ overlay: { text, style, x, y }, canvasWidth, canvasHeight, onMove, onPress }) {
  const isEditable = Boolean(onMove);
  const fontSize = canvasWidth * FONT_SIZE_TO_WIDTH_RATIOS[text.length > MAX_SHORT_TEXT_LENGTH ? "long" : "short"];
  const position = useSharedValue({ x, y });
  const widthFraction = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => {
    const centre = clampPosition(position.get(), widthFraction.get());
    return {
      transform: [{ translateX: (centre.x - 0.5) * canvasWidth }, { translateY: (centre.y - 0.5) * canvasHeight }],
    };
  });

  useEffect(() => position.set({ x, y }), [position, x, y]);

  const pan = Gesture.Pan()
    .withTestId("overlay-pan")
    .enabled(isEditable)
    .onUpdate(({ translationX, translationY }) => {
      position.set({ x: x + translationX / canvasWidth, y: y + translationY / canvasHeight });
    })
    .onEnd(() => scheduleOnRN(onMove, clampPosition(position.get(), widthFraction.get())));
  const tap = Gesture.Tap()
    .enabled(isEditable)
    .onStart(() => scheduleOnRN(onPress));

  return (
    <View style={styles.layer}>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <Animated.View
          testID="story-overlay"
          onLayout={({ nativeEvent }) => widthFraction.set(nativeEvent.layout.width / canvasWidth)}
          style={[styles.label, positionStyle]}
        >
          <OverlayLabel text={text} overlayStyle={style} fontSize={fontSize} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  label: { maxWidth: "88%" },
});
