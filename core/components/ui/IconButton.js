import { colors, radius, sizes } from "@themes";
import { StyleSheet } from "react-native";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** `isFilled` adds the translucent disc that keeps the icon legible over a photo or the map. */
export function IconButton({ icon, label, color, iconSize = 24, isFilled = false, badgeCount = 0, style, ...props }) {
  return (
    <Touchable label={label} style={[styles.button, isFilled && styles.filled, style]} {...props}>
      <Icon name={icon} size={iconSize} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  filled: { backgroundColor: colors.surfaceTranslucent },
  badge: { position: "absolute", top: 1, right: -1 },
});
