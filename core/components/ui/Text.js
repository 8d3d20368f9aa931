import { colors, typography } from "@themes";
import { Text as NativeText } from "react-native";

export const MAX_FONT_SCALE = 1.4;

/** `variant` is a key of `typography`. */
export function Text({ variant = "body", color = colors.textPrimary, align, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
