import { colors, spacing } from "@themes";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Row } from "../ui/Row";

/** The row of main actions at the bottom of a screen. */
export function BottomBar({ children }) {
  const insets = useSafeAreaInsets();
  return <Row style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>{children}</Row>;
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
