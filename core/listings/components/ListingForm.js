import { DepartmentField } from "@core/areas/components/DepartmentField";
import { FieldPair } from "@core/components/form/Field";
import { FormScreen } from "@core/components/form/FormScreen";
import { NumberField } from "@core/components/form/NumberField";
import { TextField } from "@core/components/form/TextField";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { ListRow } from "@core/components/ui/ListRow";
import { Text } from "@core/components/ui/Text";
import { showToast } from "@core/lib/toast";
import { PhotoListField } from "@core/media/components/PhotoListField";
import { useUploads } from "@core/media/hooks";
import { VehiclePhoto } from "@core/vehicles/components/VehiclePhoto";
import { formatVehicleName, formatVehicleSummary } from "@core/vehicles/format";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_EXTRA_PHOTO_COUNT, MAX_LISTING_DESCRIPTION_LENGTH } from "@pleins-phares/functions/domain/listings";
import { useNavigation } from "@react-navigation/native";
import { colors, radius } from "@themes";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { listingFormSchema } from "../formValues";
import { ConditionField } from "./ConditionField";

/** The create and edit screen. `saveListing(listing)` sends the command; the screen then closes with `savedMessage`. */
export function ListingForm({ title, submitLabel, savedMessage, vehicle, defaultValues, saveListing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues, resolver: zodResolver(listingFormSchema) });
  const { control, formState } = form;
  const uploads = useUploads("vehicle_photo", defaultValues.extra_photo_urls);
  const markSaved = useDiscardGuard(formState.isDirty || uploads.isDirty);
  const submitProps = useSubmit(form, async (listing) => {
    await saveListing({ ...listing, extra_photo_urls: await uploads.resolveUrls() });
    markSaved();
    showToast(savedMessage);
    navigation.goBack();
  });

  return (
    <FormScreen isModal title={title} submitLabel={submitLabel} {...submitProps}>
      <Card>
        <ListRow
          leading={<VehiclePhoto url={vehicle.photo_urls[0]} category={vehicle.category} style={styles.photo} />}
          title={formatVehicleName(vehicle)}
          subtitle={formatVehicleSummary(vehicle)}
        />
      </Card>
      <Card>
        <FieldPair>
          <NumberField control={control} name="price_eur" label={t("listings.form.price")} unit="€" />
          <NumberField control={control} name="mileage_km" label={t("listings.form.mileage")} unit="km" />
        </FieldPair>
        <ConditionField control={control} />
        <DepartmentField control={control} name="dept" />
      </Card>
      <Card>
        <TextField
          multiline
          control={control}
          name="description"
          label={t("listings.form.description")}
          hint={t("form.optional")}
          placeholder={t("listings.form.descriptionPlaceholder")}
          maxLength={MAX_LISTING_DESCRIPTION_LENGTH}
        />
        <Text variant="caption" color={colors.textSecondary}>
          {t("listings.form.contactHint")}
        </Text>
      </Card>
      <PhotoListField uploads={uploads} maxCount={MAX_EXTRA_PHOTO_COUNT} />
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t("listings.form.photoHint")}
      </Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 54, borderRadius: radius.field },
});
