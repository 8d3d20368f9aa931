import { DepartmentField } from "@core/areas/components/DepartmentField";
import { FieldPair } from "@core/components/form/Field";
import { TextField } from "@core/components/form/TextField";
import { Card } from "@core/components/ui/Card";
import { Text } from "@core/components/ui/Text";
import { useServices } from "@core/lib/services";
import { findDepartment } from "@pleins-phares/functions/domain/areas";
import { MAX_ADDRESS_LENGTH, MAX_COMMUNE_LENGTH } from "@pleins-phares/functions/domain/gatherings";
import { computeDistanceKm, getBoundsCenter } from "@pleins-phares/functions/domain/geometry";
import { findCommunes, normalizePostalCode, POSTAL_CODE_PATTERN } from "@pleins-phares/functions/domain/postalCodes";
import { colors } from "@themes";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { CommuneField } from "./CommuneField";
import { PinPicker } from "./PinPicker";

// A geocoder result farther than this is a street of the same name in another town.
const MAX_GEOCODING_OFFSET_KM = 15;

export function LocationFields({ form }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { control } = form;
  const [postalCode, commune, dept, lat, lng, type] = useWatch({
    control,
    name: ["postal_code", "commune", "dept", "lat", "lng", "type"],
  });
  const [isCommunePickerOpen, setIsCommunePickerOpen] = useState(false);
  const isPinConfirmedRef = useRef(dept !== null);
  const communes = findCommunes(postalCode);
  const isManual = communes.length === 0 && POSTAL_CODE_PATTERN.test(normalizePostalCode(postalCode));

  function setValues(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors(Object.keys(values));
  }

  function selectCommune({ name, ...departmentAndPoint }) {
    isPinConfirmedRef.current = false;
    setValues({ commune: name, ...departmentAndPoint });
  }

  function resolvePostalCode(text) {
    const matches = findCommunes(text);
    selectCommune(matches.length === 1 ? matches[0] : { name: "", dept: null });
    if (matches.length > 1) {
      Keyboard.dismiss();
      setIsCommunePickerOpen(true);
    }
  }

  function movePin(point) {
    isPinConfirmedRef.current = true;
    setValues(point);
  }

  async function refinePin() {
    const point = dept && (await location.geocodeAddress(`${form.getValues("address")}, ${postalCode} ${commune}`));
    if (point && !isPinConfirmedRef.current && computeDistanceKm(point, form.getValues()) <= MAX_GEOCODING_OFFSET_KM) {
      setValues(point);
    }
  }

  return (
    <Card>
      <FieldPair>
        <TextField
          control={control}
          name="postal_code"
          label={t("gatherings.form.postalCode")}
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
          <DepartmentField
            control={control}
            name="dept"
            onSelect={(code) => setValues(getBoundsCenter(findDepartment(code).bounds))}
          />
        </>
      )}
      <TextField
        control={control}
        name="address"
        label={t("gatherings.form.address")}
        placeholder={t("gatherings.form.addressPlaceholder")}
        maxLength={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
        onBlur={refinePin}
      />
      {dept && <PinPicker point={{ lat, lng }} type={type} isApproximate={isManual} onChange={movePin} />}
    </Card>
  );
}
