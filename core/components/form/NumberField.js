import { colors } from "@themes";
import { Text } from "../ui/Text";
import { TextField } from "./TextField";

/** A TextField with a numeric keypad and a `unit`. Its value stays text: the form's schema applies parseNumber. */
export function NumberField({ unit, isDecimal = false, ...fieldProps }) {
  return (
    <TextField
      inputMode={isDecimal ? "decimal" : "numeric"}
      accessibilityHint={unit}
      trailing={
        unit && (
          <Text color={colors.textSecondary} aria-hidden>
            {unit}
          </Text>
        )
      }
      {...fieldProps}
    />
  );
}
