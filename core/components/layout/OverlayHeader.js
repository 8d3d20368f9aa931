import { colors, sizes, spacing } from "@themes";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { BackButton } from "./BackButton";

const FADE_SCROLL_RANGE = [100, 180];

/** Returns the `scrollOffset` of an OverlayHeader and the `scrollProps` of the list or scroll view under it. */
export function useOverlayScroll() {
  const scrollOffset = useSharedValue(0);
  const scrollProps = {
    scrollEventThrottle: 16,
    onScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
  };
  return { scrollOffset, scrollProps };
}

/** Floats the back button and `children` over a cover photo, and turns into a titled bar as the photo scrolls away. */
export function OverlayHeader({ title, scrollOffset, children }) {
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_SCROLL_RANGE, [0, 1], "clamp"),
  }));
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <LinearGradient colors={[colors.backdrop, colors.backgroundTransparent]} style={styles.layer} />
      <Animated.View style={[styles.layer, styles.bar, fadeStyle]} />
      <Row style={styles.row}>
        <BackButton isFilled />
        <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
          <Text variant="subtitle" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  bar: { backgroundColor: colors.background },
  row: { minHeight: sizes.header, paddingHorizontal: spacing.lg, pointerEvents: "box-none" },
  title: { flex: 1, pointerEvents: "none" },
});
