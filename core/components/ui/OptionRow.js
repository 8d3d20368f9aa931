import { colors, sizes, spacing } from "@themes";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function OptionRow({ label, leading, isSelected, onPress }) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      {leading}
      <Text variant="strong" color={isSelected ? colors.accent : colors.textPrimary} style={styles.label}>
        {label}
      </Text>
      {isSelected && <Icon name="checkmark" color={colors.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: sizes.field },
  label: { flex: 1 },
});
