import { FormScreen } from "@core/components/form/FormScreen";
import { TextField } from "@core/components/form/TextField";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { showToast } from "@core/lib/toast";
import { PhotoListField } from "@core/media/components/PhotoListField";
import { useUploads } from "@core/media/hooks";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_DESCRIPTION_LENGTH, MAX_PHOTO_COUNT, VEHICLE_CATEGORIES } from "@pleins-phares/functions/domain/vehicles";
import { useNavigation } from "@react-navigation/native";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CATEGORY_APPEARANCES } from "../appearance";
import { vehicleFormSchema } from "../formValues";
import { PlateLookupCard } from "./PlateLookupCard";
import { VehicleFields } from "./VehicleFields";

/** The create and edit screen. `saveVehicle({ vehicle, plate })` sends the command; it then closes with `savedMessage`. */
export function VehicleForm({ title, submitLabel, savedMessage, defaultValues, saveVehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues, resolver: zodResolver(vehicleFormSchema) });
  const { control, formState } = form;
  const uploads = useUploads("vehicle_photo", defaultValues.photo_urls);
  const markSaved = useDiscardGuard(formState.isDirty || uploads.isDirty);
  const submitProps = useSubmit(form, async ({ plate, ...vehicle }) => {
    const photoUrls = await uploads.resolveUrls();
    await saveVehicle({ vehicle: { ...vehicle, photo_urls: photoUrls }, plate });
    markSaved();
    showToast(savedMessage);
    navigation.goBack();
  });
  const categoryOptions = VEHICLE_CATEGORIES.map((value) => ({
    value,
    label: t(`common.categories.${value}`),
    icon: CATEGORY_APPEARANCES[value].icon,
  }));

  return (
    <FormScreen isModal title={title} submitLabel={submitLabel} {...submitProps}>
      <PlateLookupCard form={form} />
      <PhotoListField hasCover uploads={uploads} maxCount={MAX_PHOTO_COUNT} />
      <Controller
        control={control}
        name="category"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl options={categoryOptions} value={value} onChange={onChange} />
        )}
      />
      <VehicleFields form={form} />
      <Card>
        <TextField
          multiline
          control={control}
          name="description"
          label={t("vehicles.form.description")}
          hint={t("form.optional")}
          placeholder={t("vehicles.form.descriptionPlaceholder")}
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}
