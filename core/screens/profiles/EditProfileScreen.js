import { DepartmentField } from "@core/areas/components/DepartmentField";
import { FormScreen } from "@core/components/form/FormScreen";
import { TextField } from "@core/components/form/TextField";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { showToast } from "@core/lib/toast";
import { useUploads } from "@core/media/hooks";
import { AvatarField, BannerField } from "@core/profiles/components/ProfilePhotoFields";
import { useOwnProfile, useUpdateProfile } from "@core/profiles/hooks";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH } from "@pleins-phares/functions/domain/profiles";
import { profileSchema } from "@pleins-phares/functions/domain/schemas/profiles";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const updateProfile = useUpdateProfile();
  const { display_name, bio, home_dept, avatar_url, banner_url } = profile;
  const form = useForm({
    defaultValues: { display_name, bio, home_dept, avatar_url, banner_url },
    resolver: zodResolver(profileSchema),
  });
  const { control, formState } = form;
  const selectedDept = useWatch({ control, name: "home_dept" });
  const avatarUploads = useUploads("avatar", [avatar_url]);
  const bannerUploads = useUploads("banner", [banner_url]);
  const markSaved = useDiscardGuard(formState.isDirty || avatarUploads.isDirty || bannerUploads.isDirty);
  const submitProps = useSubmit(form, async (values) => {
    const [avatarUrl = null] = await avatarUploads.resolveUrls();
    const [bannerUrl = null] = await bannerUploads.resolveUrls();
    const nextValues = { ...values, avatar_url: avatarUrl, banner_url: bannerUrl };
    // An untouched field is omitted, so that it cannot overwrite a change made on another phone.
    const changedEntries = Object.entries(nextValues).filter(
      ([name, value]) => value !== formState.defaultValues[name],
    );
    if (changedEntries.length > 0) {
      await updateProfile(Object.fromEntries(changedEntries));
    }
    markSaved();
    showToast(t("common.changesSaved"));
    navigation.goBack();
  });

  return (
    <FormScreen isModal title={t("profiles.edit")} submitLabel={t("common.saveChanges")} {...submitProps}>
      <BannerField uploads={bannerUploads} />
      <AvatarField user={profile} uploads={avatarUploads} />
      <Card>
        <TextField
          control={control}
          name="display_name"
          label={t("auth.profile.displayName")}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          multiline
          control={control}
          name="bio"
          label={t("profiles.form.bio")}
          hint={t("form.optional")}
          placeholder={t("profiles.form.bioPlaceholder")}
          maxLength={MAX_BIO_LENGTH}
        />
        <DepartmentField control={control} name="home_dept" label={t("profiles.homeDepartment")} />
        {selectedDept && (
          <Button
            isCompact
            variant="quiet"
            label={t("profiles.form.clearDepartment")}
            onPress={() => form.setValue("home_dept", null, { shouldDirty: true })}
          />
        )}
      </Card>
    </FormScreen>
  );
}
