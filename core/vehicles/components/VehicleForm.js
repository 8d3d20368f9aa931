import { FormScreen } from "@core/components/form/FormScreen";
import { TextField } from "@core/components/form/TextField";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { PhotoListField } from "@core/media/components/PhotoListField";
import { useUploads } from "@core/media/hooks";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_DESCRIPTION_LENGTH, MAX_PHOTO_COUNT, VEHICLE_CATEGORIES } from "@pleins-phares/functions/domain/vehicles";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CATEGORY_APPEARANCES } from "../appearance";
import { formSchema } from "../formValues";
import { PlateLookupCard } from "./PlateLookupCard";
import { VehicleFields } from "./VehicleFields";

/** The create and edit screen. `saveVehicle({ vehicleId, vehicle, plate })` sends the command, then `onSaved` navigates. */
export function VehicleForm({ title, submitLabel, vehicleId, defaultValues, saveVehicle, onSaved }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues, resolver: zodResolver(formSchema) });
  const { control, formState } = form;
  const uploads = useUploads("vehicle_photo", defaultValues.photo_urls);
  const markSaved = useDiscardGuard(formState.isDirty || uploads.isDirty);
  const submitProps = useSubmit(form, async ({ plate, ...vehicle }) => {
    const photoUrls = await uploads.resolveUrls();
    await saveVehicle({ vehicleId, vehicle: { ...vehicle, photo_urls: photoUrls }, plate });
    markSaved();
    onSaved();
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
