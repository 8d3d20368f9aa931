import { AuthIntro } from "@core/auth/components/AuthIntro";
import { changePasswordSchema } from "@core/auth/schemas";
import { changePassword } from "@core/auth/service";
import { FormScreen } from "@core/components/form/FormScreen";
import { PasswordField } from "@core/components/form/PasswordField";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { useServices } from "@core/lib/services";
import { showToast } from "@core/lib/toast";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

const FIELDS_BY_REASON = { password_incorrect: "currentPassword", password_too_short: "newPassword" };

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const services = useServices();
  const form = useForm({
    defaultValues: { currentPassword: "", newPassword: "" },
    resolver: zodResolver(changePasswordSchema),
  });

  async function savePassword(passwords) {
    await changePassword(services, passwords);
    showToast(t("settings.password.changed"));
    navigation.goBack();
  }

  const submitProps = useSubmit(form, savePassword, FIELDS_BY_REASON);

  return (
    <FormScreen submitLabel={t("settings.password.action")} {...submitProps}>
      <AuthIntro icon="mdi:key-variant" title={t("settings.password.title")} message={t("settings.password.message")} />
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t("settings.password.current")}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
        <PasswordField
          isNewPassword
          control={form.control}
          name="newPassword"
          label={t("settings.password.new")}
          onSubmitEditing={submitProps.onSubmit}
        />
      </Card>
    </FormScreen>
  );
}
