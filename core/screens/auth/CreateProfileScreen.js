import { AuthIntro } from "@core/auth/components/AuthIntro";
import { LegalLinks } from "@core/auth/components/LegalLinks";
import { useSignOut } from "@core/auth/hooks";
import { CheckboxField } from "@core/components/form/CheckboxField";
import { FormScreen } from "@core/components/form/FormScreen";
import { TextField } from "@core/components/form/TextField";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { IconButton } from "@core/components/ui/IconButton";
import { Text } from "@core/components/ui/Text";
import { useCreateProfile } from "@core/profiles/hooks";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_DISPLAY_NAME_LENGTH, MAX_HANDLE_LENGTH } from "@pleins-phares/functions/domain/profiles";
import { createProfileSchema } from "@pleins-phares/functions/domain/schemas/profiles";
import { colors } from "@themes";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function CreateProfileScreen() {
  const { t, i18n } = useTranslation();
  const createProfile = useCreateProfile();
  const confirmSignOut = useSignOut();
  const form = useForm({
    defaultValues: { display_name: "", handle: "", language: i18n.language, hasAcceptedTerms: false },
    resolver: zodResolver(createProfileSchema),
  });
  const submitProps = useSubmit(form, createProfile, { handle_taken: "handle" });

  return (
    <FormScreen
      leading={<IconButton icon="close" label={t("common.close")} onPress={confirmSignOut} />}
      submitLabel={t("auth.profile.action")}
      {...submitProps}
    >
      <AuthIntro icon="mdi:racing-helmet" title={t("auth.profile.title")} message={t("auth.profile.message")} />
      <Card>
        <TextField
          control={form.control}
          name="display_name"
          label={t("auth.profile.displayName")}
          placeholder={t("auth.profile.displayNamePlaceholder")}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("handle")}
        />
        <TextField
          control={form.control}
          name="handle"
          label={t("auth.profile.handle")}
          hint={t("auth.profile.handleHint")}
          placeholder={t("auth.profile.handlePlaceholder")}
          leading={<Text color={colors.accent}>@</Text>}
          maxLength={MAX_HANDLE_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <CheckboxField control={form.control} name="hasAcceptedTerms" label={t("auth.profile.terms")} />
      <LegalLinks />
    </FormScreen>
  );
}
