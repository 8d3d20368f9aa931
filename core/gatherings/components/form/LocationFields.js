import { DepartmentField } from "@core/areas/components/DepartmentField";
import { FieldPair } from "@core/components/form/Field";
import { TextField } from "@core/components/form/TextField";
import { Card } from "@core/components/ui/Card";
import { Text } from "@core/components/ui/Text";
import { MAX_ADDRESS_LENGTH, MAX_COMMUNE_LENGTH } from "@pleins-phares/functions/domain/gatherings";
import { findCommunes, normalizePostalCode, POSTAL_CODE_PATTERN } from "@pleins-phares/functions/domain/postalCodes";
import { colors } from "@themes";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useVenuePin } from "../../useVenuePin";
import { CommuneField } from "./CommuneField";
import { PinPicker } from "./PinPicker";

export function LocationFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const [postalCode, dept, lat, lng, type] = useWatch({
    control,
    name: ["postal_code", "dept", "lat", "lng", "type"],
  });
  const [isCommunePickerOpen, setIsCommunePickerOpen] = useState(false);
  const { geocodeVenue, selectCommune, centerOnDepartment, movePin } = useVenuePin(form);
  const communes = findCommunes(postalCode);
  const isManual = communes.length === 0 && POSTAL_CODE_PATTERN.test(normalizePostalCode(postalCode));

  function resolvePostalCode(text) {
    const matches = findCommunes(text);
    selectCommune(matches.length === 1 ? matches[0] : { name: "", dept: null });
    if (matches.length > 1) {
      Keyboard.dismiss();
      setIsCommunePickerOpen(true);
    }
  }

  return (
    <Card>
      <FieldPair>
        <TextField
          control={control}
          name="postal_code"
          label={t("gatherings.form.postalCode")}
          placeholder={t("gatherings.form.postalCodePlaceholder")}
          inputMode="numeric"
          autoComplete="postal-code"
          onChangeText={resolvePostalCode}
        />
        {isManual ? (
          <TextField
            control={control}
            name="commune"
            label={t("gatherings.form.commune")}
            maxLength={MAX_COMMUNE_LENGTH}
            autoCapitalize="words"
          />
        ) : (
          <CommuneField
            control={control}
            communes={communes}
            isPickerOpen={isCommunePickerOpen}
            onPickerToggle={setIsCommunePickerOpen}
            onSelect={selectCommune}
          />
        )}
      </FieldPair>
      {isManual && (
        <>
          <Text variant="caption" color={colors.accent}>
            {t("gatherings.form.postalCodeUnknown")}
          </Text>
          <DepartmentField control={control} name="dept" onSelect={centerOnDepartment} />
        </>
      )}
      <TextField
        control={control}
        name="address"
        label={t("gatherings.form.address")}
        placeholder={t("gatherings.form.addressPlaceholder")}
        maxLength={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
        onBlur={geocodeVenue}
      />
      {dept && <PinPicker point={{ lat, lng }} type={type} isApproximate={isManual} onChange={movePin} />}
    </Card>
  );
}
