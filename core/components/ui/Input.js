import { colors, fonts, radius, sizes, spacing } from "@themes";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { IconButton } from "./IconButton";
import { MAX_FONT_SCALE } from "./Text";

/** The box of a form control. */
export function InputFrame({ isFocused = false, isInvalid = false, style, children }) {
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}>{children}</View>
  );
}

/** A text input in its box. `label` is for screen readers: TextField adds a visible one. */
export function Input({ label, leading, trailing, isInvalid, onBlur, style, ...props }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid} style={style}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        selectionColor={colors.selection}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}

/** An icon button for the `trailing` of an Input. */
export function InputButton(props) {
  return <IconButton iconSize={20} color={colors.textSecondary} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
  button: { marginRight: -spacing.md },
  multiline: { minHeight: 112, textAlignVertical: "top" },
});
