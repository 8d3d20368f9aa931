import { colors } from "@themes";
import { Icon } from "./Icon";
import { Input } from "./Input";

export function SearchInput({ label, ...props }) {
  return (
    <Input
      label={label}
      placeholder={label}
      leading={<Icon name="search" size={18} color={colors.textSecondary} />}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      {...props}
    />
  );
}
