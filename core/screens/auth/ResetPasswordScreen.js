import { AuthIntro } from "@core/auth/components/AuthIntro";
import { EmailField } from "@core/auth/components/EmailField";
import { resetPasswordSchema } from "@core/auth/schemas";
import { sendPasswordReset } from "@core/auth/service";
import { FormScreen } from "@core/components/form/FormScreen";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { useServices } from "@core/lib/services";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function ResetPasswordScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useForm({ defaultValues: { email: route.params.email }, resolver: zodResolver(resetPasswordSchema) });
  const submitProps = useSubmit(form, async ({ email }) => {
    await sendPasswordReset(services, { email, language: i18n.language });
    setRecipientEmail(email);
  });

  if (recipientEmail) {
    return (
      <FormScreen submitLabel={t("auth.reset.backToSignIn")} onSubmit={() => navigation.goBack()}>
        <AuthIntro
          icon="mail-unread"
          title={t("auth.reset.sentTitle")}
          message={t("auth.reset.sentMessage", { email: recipientEmail })}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen submitLabel={t("auth.reset.action")} {...submitProps}>
      <AuthIntro icon="lock-open" title={t("auth.reset.open")} message={t("auth.reset.message")} />
      <Card>
        <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submitProps.onSubmit} />
      </Card>
    </FormScreen>
  );
}
