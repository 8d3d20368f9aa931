import { colors, radius, sizes, spacing } from "@themes";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** `options` is a list of `{ value, label, icon?, badgeCount? }`. */
export function SegmentedControl({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.textOnAccent : colors.textSecondary;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.badgeCount ? `${option.label}, ${option.badgeCount}` : option.label}
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
              {option.label}
            </Text>
            {!isSelected && <CountBadge count={option.badgeCount} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", padding: spacing.xs, borderRadius: 14, backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.field - 2 * spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1, fontSize: 15 },
});
