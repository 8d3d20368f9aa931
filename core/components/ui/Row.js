import { spacing } from "@themes";
import { StyleSheet, View } from "react-native";

export function Row({ gap = spacing.sm, style, ...props }) {
  return <View style={[styles.row, { gap }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});
