import { colors, radius, sizes, spacing } from "@themes";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A filter. With `hasMenu` it opens a picker; otherwise it toggles. */
export function Chip({ label, leading, isSelected = false, hasMenu = false, ...props }) {
  const color = isSelected ? colors.textOnAccent : colors.textPrimary;
  const toggleProps = hasMenu ? {} : { role: "checkbox", "aria-checked": isSelected };
  return (
    <Touchable label={label} style={styles.touchTarget} {...toggleProps} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceTranslucent,
  },
  selected: { backgroundColor: colors.accent },
});
