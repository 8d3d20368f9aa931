import { AuthIntro } from "@core/auth/components/AuthIntro";
import { CredentialFields } from "@core/auth/components/CredentialFields";
import { signInSchema } from "@core/auth/schemas";
import { signIn } from "@core/auth/service";
import { FormScreen } from "@core/components/form/FormScreen";
import { useSubmit } from "@core/components/form/useSubmit";
import { Button } from "@core/components/ui/Button";
import { useServices } from "@core/lib/services";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const services = useServices();
  const form = useForm({ defaultValues: { email: "", password: "" }, resolver: zodResolver(signInSchema) });
  const submitProps = useSubmit(form, (credentials) => signIn(services, credentials), {
    credentials_invalid: "password",
    account_already_active: "email",
  });

  return (
    <FormScreen submitLabel={t("auth.signIn.action")} {...submitProps}>
      <AuthIntro icon="mdi:key-variant" title={t("auth.signIn.title")} message={t("auth.signIn.message")} />
      <CredentialFields form={form} onSubmit={submitProps.onSubmit} />
      <Button
        variant="link"
        label={t("auth.reset.open")}
        onPress={() => navigation.navigate("ResetPassword", { email: form.getValues("email") })}
      />
    </FormScreen>
  );
}
