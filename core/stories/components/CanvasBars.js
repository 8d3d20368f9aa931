// The bars that float over a story. Their gradients keep the controls legible on a white screenshot.
import { colors, spacing } from "@themes";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const BOTTOM_FADE_HEIGHT = 56;

export function CanvasTopBar({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, styles.top, { paddingTop: insets.top + spacing.sm }]}>
      <LinearGradient
        colors={[colors.backdrop, colors.shadow, colors.backgroundTransparent]}
        locations={[0.4, 0.72, 1]}
        style={styles.topFade}
      />
      {children}
    </View>
  );
}

/** Rises with the keyboard. */
export function CanvasBottomBar({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.bar, styles.bottom, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <LinearGradient colors={[colors.backgroundTransparent, colors.backdrop]} style={styles.bottomFade} />
      <LinearGradient colors={[colors.backdrop, colors.background]} locations={[0, 0.4]} style={styles.bottomFill} />
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  top: { top: 0, gap: spacing.sm, paddingHorizontal: spacing.md },
  bottom: { bottom: 0, gap: spacing.md, paddingHorizontal: spacing.lg },
  bottomFill: { position: "absolute", inset: 0, pointerEvents: "none" },
  topFade: { position: "absolute", top: 0, left: 0, right: 0, bottom: -spacing.xxl, pointerEvents: "none" },
  bottomFade: {
    position: "absolute",
    top: -BOTTOM_FADE_HEIGHT,
    left: 0,
    right: 0,
    height: BOTTOM_FADE_HEIGHT,
    pointerEvents: "none",
  },
});
