import { colors, radius, spacing } from "@themes";
import { StyleSheet, View } from "react-native";

export function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
});
