import { colors } from "@themes";
import { Switch as NativeSwitch } from "react-native";

export function Switch({ label, value, onChange, ...props }) {
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.border, true: colors.accent }}
      thumbColor={value ? colors.textPrimary : colors.textSecondary}
      activeThumbColor={colors.textPrimary}
      ios_backgroundColor={colors.border}
      {...props}
    />
  );
}
