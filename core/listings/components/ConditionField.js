import { Field } from "@core/components/form/Field";
import { SelectField } from "@core/components/form/SelectField";
import { Button } from "@core/components/ui/Button";
import { InputFrame } from "@core/components/ui/Input";
import { Sheet } from "@core/components/ui/Sheet";
import { LISTING_CONDITIONS } from "@pleins-phares/functions/domain/listings";
import { Picker } from "@react-native-picker/picker";
import { colors, fonts, spacing } from "@themes";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

// On iOS the picker is a wheel, too tall for the form.
function WheelField({ label, options, value, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SelectField label={label} text={selectedOption.label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <Picker testID="condition-picker" selectedValue={value} onValueChange={onChange} itemStyle={styles.wheelItem}>
            {options.map((option) => (
              <Picker.Item key={option.value} color={colors.textPrimary} {...option} />
            ))}
          </Picker>
          <Button label={t("common.confirm")} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

function DropdownField({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <InputFrame style={styles.dropdownFrame}>
        <Picker
          testID="condition-picker"
          mode="dropdown"
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={onChange}
          dropdownIconColor={colors.textSecondary}
          style={styles.dropdown}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} style={styles.dropdownItem} {...option} />
          ))}
        </Picker>
      </InputFrame>
    </Field>
  );
}

export function ConditionField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "condition" });
  const options = LISTING_CONDITIONS.map((value) => ({ value, label: t(`listings.conditions.${value}`) }));
  const PickerField = Platform.OS === "ios" ? WheelField : DropdownField;
  return (
    <PickerField label={t("listings.form.condition")} options={options} value={field.value} onChange={field.onChange} />
  );
}

const styles = StyleSheet.create({
  wheelItem: { fontSize: 20, color: colors.textPrimary },
  // The Android spinner pads its own text.
  dropdownFrame: { alignItems: "stretch", paddingHorizontal: spacing.xs },
  dropdown: {
    flex: 1,
    borderWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.textPrimary,
    backgroundColor: colors.surfaceRaised,
  },
  dropdownItem: { fontSize: 15, color: colors.textPrimary, backgroundColor: colors.surfaceRaised },
});
