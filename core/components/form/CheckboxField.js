import { colors, sizes, spacing } from "@themes";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { FieldError } from "./Field";
import { ScrollTarget } from "./FormScrollView";

export function CheckboxField({ control, name, label }) {
  const {
    field: { ref, value: isChecked, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <ScrollTarget ref={ref}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={26}
          color={isChecked ? colors.accent : colors.textSecondary}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
      <FieldError error={error} />
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
