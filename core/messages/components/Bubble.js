import { colors, radius } from "@themes";
import { Pressable, StyleSheet } from "react-native";

const BUBBLE_RADIUS = 20;

/** The shape around a text or a voice note. Other props go to Pressable. */
export function Bubble({ isOwn, style, ...props }) {
  return <Pressable style={[styles.bubble, isOwn ? styles.own : styles.received, style]} {...props} />;
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "82%", borderRadius: BUBBLE_RADIUS },
  own: { borderBottomRightRadius: radius.badge, backgroundColor: colors.accent },
  received: { borderBottomLeftRadius: radius.badge, backgroundColor: colors.surfaceRaised },
});
