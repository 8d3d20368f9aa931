import { spacing } from "@themes";
import { ScrollView, StyleSheet } from "react-native";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { useBottomInset } from "./useBottomInset";

/** A stack screen whose `children` scroll under its header. */
export function ScrollScreen({ title, children }) {
  const paddingBottom = useBottomInset();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
