import { colors, spacing } from "@themes";
import { Keyboard, StyleSheet } from "react-native";
import { InputFrame } from "../ui/Input";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Field } from "./Field";
import { ScrollTarget } from "./FormScrollView";

/** A field that opens a picker. `ref` takes the `field.ref` of react-hook-form. */
export function SelectField({
  ref,
  label,
  text,
  accessibleText = text,
  placeholder,
  leading,
  error,
  isInvalid = Boolean(error),
  disabled,
  onPress,
}) {
  const accessibleName = [label, accessibleText || placeholder].filter(Boolean).join(", ");

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <ScrollTarget ref={ref}>
      <Field label={label} error={error}>
        <Touchable label={accessibleName} disabled={disabled} onPress={openPicker}>
          <InputFrame isInvalid={isInvalid}>
            {leading}
            <Text color={text ? colors.textPrimary : colors.textSecondary} numberOfLines={2} style={styles.text}>
              {text || placeholder}
            </Text>
          </InputFrame>
        </Touchable>
      </Field>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.xs, marginRight: -spacing.xs },
});
