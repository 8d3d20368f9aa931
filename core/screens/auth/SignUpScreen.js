import { AuthIntro } from "@core/auth/components/AuthIntro";
import { EmailField } from "@core/auth/components/EmailField";
import { LegalLinks } from "@core/auth/components/LegalLinks";
import { signUpSchema } from "@core/auth/schemas";
import { signUp } from "@core/auth/service";
import { FormScreen } from "@core/components/form/FormScreen";
import { PasswordField } from "@core/components/form/PasswordField";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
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
      <Card>
        <EmailField
          control={form.control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          isNewPassword
          control={form.control}
          name="password"
          label={t("auth.password")}
          hint={t("auth.passwordHint")}
          enterKeyHint="done"
          onSubmitEditing={submitProps.onSubmit}
        />
      </Card>
      <LegalLinks />
    </FormScreen>
  );
}
