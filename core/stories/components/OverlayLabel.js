import { Text } from "@core/components/ui/Text";
import { colors } from "@themes";
import { StyleSheet, View } from "react-native";
import { OVERLAY_APPEARANCES } from "../appearance";

/** Draws `text` in one of OVERLAY_STYLES. It is part of the picture, so every measure follows `fontSize` alone. */
export function OverlayLabel({ text, overlayStyle, fontSize }) {
  const { backgroundColor, color, rotation, hasShadow } = OVERLAY_APPEARANCES[overlayStyle];
  const boxStyle = {
    paddingHorizontal: fontSize * 0.4,
    paddingVertical: fontSize * 0.12,
    borderRadius: fontSize * 0.28,
    backgroundColor,
    transform: [{ rotate: rotation }],
  };
  return (
    <View style={boxStyle}>
      <Text
        variant="display"
        color={color}
        align="center"
        allowFontScaling={false}
        style={[{ fontSize, lineHeight: fontSize * 1.2 }, hasShadow && styles.shadow]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { textShadowColor: colors.backdrop, textShadowOffset: { width: 0, height: 1 }, textShadowRadius: 6 },
});
