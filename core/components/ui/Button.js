import { colors, radius, sizes, spacing } from "@themes";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: colors.textOnAccent },
  secondary: { backgroundColor: colors.surfaceRaised, color: colors.textPrimary },
  tonal: { backgroundColor: colors.surfaceRaised, color: colors.accent },
  danger: { backgroundColor: colors.danger, color: colors.textOnAccent },
  link: { color: colors.accent },
  quiet: { color: colors.textSecondary },
};

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <Text variant={isCompact ? "label" : "strong"} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.md, borderRadius: 12 },
  label: { flexShrink: 1 },
});
