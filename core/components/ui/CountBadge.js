import { colors, radius } from "@themes";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="micro" color={colors.textOnAccent}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    minHeight: 19,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
