import { FormScreen } from "@core/components/form/FormScreen";
import { TextField } from "@core/components/form/TextField";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { useUploads } from "@core/media/hooks";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from "@pleins-phares/functions/domain/gatherings";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TYPE_APPEARANCES } from "../../appearance";
import { buildFormSchema } from "../../formValues";
import { CoverField } from "./CoverField";
import { LocationFields } from "./LocationFields";
import { ScheduleFields } from "./ScheduleFields";

/**
 * The create and edit screen. `saveGathering(gathering)` sends the command, then `onSaved` navigates.
 * `renderScheduleFooter(control)` returns what goes under the dates.
 */
export function GatheringForm({
  title,
  submitLabel,
  gatheringId,
  defaultValues,
  previousStartsAt,
  renderScheduleFooter,
  saveGathering,
  onSaved,
}) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues, resolver: zodResolver(buildFormSchema(previousStartsAt)) });
  const { control, formState } = form;
  const uploads = useUploads("cover", [defaultValues.cover_url]);
  const markSaved = useDiscardGuard(formState.isDirty || uploads.isDirty);
  const submitProps = useSubmit(form, async (gathering) => {
    const [coverUrl = null] = await uploads.resolveUrls();
    await saveGathering({ ...gathering, cover_url: coverUrl });
    markSaved();
    onSaved();
  });
  const typeOptions = [
    { value: "car", label: t("gatherings.types.car"), icon: TYPE_APPEARANCES.car.icon },
    { value: "moto", label: t("gatherings.types.moto"), icon: TYPE_APPEARANCES.moto.icon },
    { value: "mixed", label: t("gatherings.form.bothTypes") },
  ];

  return (
    <FormScreen isModal title={title} submitLabel={submitLabel} {...submitProps}>
      <CoverField control={control} gatheringId={gatheringId} uploads={uploads} />
      <Card>
        <TextField
          control={control}
          name="title"
          label={t("gatherings.form.title")}
          placeholder={t("gatherings.form.titlePlaceholder")}
          maxLength={MAX_TITLE_LENGTH}
        />
      </Card>
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl options={typeOptions} value={value} onChange={onChange} />
        )}
      />
      <ScheduleFields form={form} />
      {renderScheduleFooter(control)}
      <LocationFields form={form} />
      <Card>
        <TextField
          multiline
          control={control}
          name="description"
          label={t("gatherings.form.description")}
          hint={t("form.optional")}
          placeholder={t("gatherings.form.descriptionPlaceholder")}
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}
