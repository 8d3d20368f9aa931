import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { Icon } from "./Icon";
import { Input, InputButton } from "./Input";

export function SearchInput({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      leading={<Icon name="search" size={18} color={colors.textSecondary} />}
      trailing={
        value !== "" && (
          <InputButton icon="close-circle" label={t("common.clearSearch")} onPress={() => onChangeText("")} />
        )
      }
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChangeText}
      {...props}
    />
  );
}
