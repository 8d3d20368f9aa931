import { TextField } from "@core/components/form/TextField";
import { useTranslation } from "react-i18next";

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t("auth.email")}
      placeholder={t("auth.emailPlaceholder")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
