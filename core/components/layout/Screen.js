import { colors } from "@themes";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The root of a screen. `isFullBleed` lets a photo or the map extend under the status bar. */
export function Screen({ isFullBleed = false, children }) {
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
