import { AuthIntro } from "@core/auth/components/AuthIntro";
import { EmailField } from "@core/auth/components/EmailField";
import { signInSchema } from "@core/auth/schemas";
import { signIn } from "@core/auth/service";
import { FormScreen } from "@core/components/form/FormScreen";
import { PasswordField } from "@core/components/form/PasswordField";
import { useSubmit } from "@core/components/form/useSubmit";
import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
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
      <Card>
        <EmailField
          control={form.control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t("auth.password")}
          enterKeyHint="done"
          onSubmitEditing={submitProps.onSubmit}
        />
      </Card>
      <Button
        variant="link"
        label={t("auth.reset.open")}
        onPress={() => navigation.navigate("ResetPassword", { email: form.getValues("email") })}
      />
    </FormScreen>
  );
}
