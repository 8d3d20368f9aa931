import { colors, radius, spacing } from "@themes";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Badge({ label, icon, color = colors.accent, style }) {
  return (
    <View style={[styles.badge, { backgroundColor: color }, style]}>
      {icon && <Icon name={icon} size={18} color={colors.textOnAccent} />}
      <Text variant="overline" color={colors.textOnAccent} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
