import { AuthIntro } from "@core/auth/components/AuthIntro";
import { CredentialFields } from "@core/auth/components/CredentialFields";
import { LegalLinks } from "@core/auth/components/LegalLinks";
import { signUpSchema } from "@core/auth/schemas";
import { signUp } from "@core/auth/service";
import { FormScreen } from "@core/components/form/FormScreen";
import { useSubmit } from "@core/components/form/useSubmit";
import { useServices } from "@core/lib/services";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

// The first of two steps: the new account has no profile, so the app continues at CreateProfileScreen.
export default function SignUpScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const form = useForm({ defaultValues: { email: "", password: "" }, resolver: zodResolver(signUpSchema) });
  const submitProps = useSubmit(form, (credentials) => signUp(services, credentials), {
    email_taken: "email",
    email_invalid: "email",
  });

  return (
    <FormScreen submitLabel={t("common.continue")} {...submitProps}>
      <AuthIntro icon="mdi:car-light-high" title={t("auth.signUp.title")} message={t("auth.signUp.message")} />
      <CredentialFields isNewPassword form={form} onSubmit={submitProps.onSubmit} />
      <LegalLinks />
    </FormScreen>
  );
}
