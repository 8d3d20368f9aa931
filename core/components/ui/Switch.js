import { colors } from "@themes";
import { Switch as NativeSwitch, Platform } from "react-native";

// The thumb lies inside the track on iOS. On Android it overhangs the track, where a dark one would be invisible.
const ACTIVE_COLORS = Platform.select({
  ios: { track: colors.accent, thumb: colors.textOnAccent },
  default: { track: colors.selection, thumb: colors.accent },
});

export function Switch({ label, value, onChange, ...props }) {
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.border, true: ACTIVE_COLORS.track }}
      thumbColor={value ? ACTIVE_COLORS.thumb : colors.textSecondary}
      ios_backgroundColor={colors.border}
      {...props}
    />
  );
}
