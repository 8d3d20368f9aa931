import { useState } from "react";
import { useTranslation } from "react-i18next";
import { InputButton } from "../ui/Input";
import { TextField } from "./TextField";

export function PasswordField({ isNewPassword = false, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? "new-password" : "current-password"}
      hint={isNewPassword && t("form.newPasswordHint")}
      enterKeyHint="done"
      trailing={
        <InputButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "form.hidePassword" : "form.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
