import { ExportDataRow } from "@core/account/components/ExportDataRow";
import { useDeleteAccount } from "@core/account/hooks";
import { confirmPasswordSchema } from "@core/auth/schemas";
import { FormScreen } from "@core/components/form/FormScreen";
import { PasswordField } from "@core/components/form/PasswordField";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { FeatureList } from "@core/components/ui/FeatureList";
import { Notice } from "@core/components/ui/Notice";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useOwnProfile } from "@core/profiles/hooks";
import { zodResolver } from "@hookform/resolvers/zod";
import { colors } from "@themes";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

const ICONS_BY_EFFECT = { erased: "trash-outline", cancelled: "calendar-outline", anonymized: "chatbubbles-outline" };
const FIELDS_BY_REASON = { password_incorrect: "password", password_confirmation_required: "password" };

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const handle = useOwnProfile()?.handle;
  const deleteAccount = useDeleteAccount();
  const { confirmAction } = useActionMenu();
  const form = useForm({ defaultValues: { password: "" }, resolver: zodResolver(confirmPasswordSchema) });

  async function confirmDeletion({ password }) {
    const isConfirmed = await confirmAction({
      title: t("account.deletion.confirmation.title", { handle }),
      message: t("account.deletion.confirmation.message"),
      label: t("account.deletion.confirmation.action"),
      cancelLabel: t("account.deletion.confirmation.cancel"),
    });
    if (isConfirmed) {
      await deleteAccount(password);
    }
  }

  const submitProps = useSubmit(form, confirmDeletion, FIELDS_BY_REASON);

  return (
    <FormScreen
      title={t("account.deletion.title")}
      submitLabel={t("account.deletion.action")}
      submitVariant="danger"
      {...submitProps}
    >
      <Notice
        icon="warning-outline"
        color={colors.danger}
        title={t("account.deletion.warning.title")}
        message={t("account.deletion.warning.message", { handle })}
      />
      <Card>
        <FeatureList textKey="account.deletion.effects" iconsByKey={ICONS_BY_EFFECT} iconColor={colors.danger} />
      </Card>
      <Card>
        <ExportDataRow />
      </Card>
      <Card>
        <PasswordField
          control={form.control}
          name="password"
          label={t("auth.password")}
          hint={t("account.deletion.passwordHint")}
          onSubmitEditing={submitProps.onSubmit}
        />
      </Card>
    </FormScreen>
  );
}
