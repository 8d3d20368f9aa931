import { colors, spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../ui/IconButton";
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
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          iconSize={20}
          color={colors.textSecondary}
          label={t(isVisible ? "form.hidePassword" : "form.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.md },
});
