import { PasswordField } from "@core/components/form/PasswordField";
import { Card } from "@core/components/ui/Card";
import { useTranslation } from "react-i18next";
import { EmailField } from "./EmailField";

/** The `email` and `password` fields of `form`. The keyboard's last key calls `onSubmit`. */
export function CredentialFields({ form, isNewPassword, onSubmit }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmailField
        control={form.control}
        // The iOS keychain pairs a password with the field of this type.
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        isNewPassword={isNewPassword}
        control={form.control}
        name="password"
        label={t("auth.password")}
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}
