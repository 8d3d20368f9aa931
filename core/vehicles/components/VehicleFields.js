import { FieldPair } from "@core/components/form/Field";
import { NumberField } from "@core/components/form/NumberField";
import { TextField } from "@core/components/form/TextField";
import { Card } from "@core/components/ui/Card";
import { Text } from "@core/components/ui/Text";
import { MAX_MAKE_LENGTH, MAX_MODEL_LENGTH } from "@pleins-phares/functions/domain/vehicles";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { MakeSuggestions } from "./MakeSuggestions";

const NAME_INPUT_PROPS = {
  autoCapitalize: "words",
  autoCorrect: false,
  enterKeyHint: "next",
  submitBehavior: "submit",
};

export function VehicleFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;

  function getFigureProps(name) {
    return { control, name, label: t(`vehicles.figures.${name}`), unit: t(`vehicles.units.${name}`) };
  }

  return (
    <Card>
      <FieldPair>
        <TextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="make"
          label={t("vehicles.form.make")}
          maxLength={MAX_MAKE_LENGTH}
          onSubmitEditing={() => form.setFocus("model")}
        />
        <TextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="model"
          label={t("vehicles.form.model")}
          maxLength={MAX_MODEL_LENGTH}
          onSubmitEditing={() => form.setFocus("year")}
        />
      </FieldPair>
      <MakeSuggestions form={form} />
      <FieldPair>
        <NumberField control={control} name="year" label={t("vehicles.form.year")} />
        <NumberField {...getFigureProps("power_hp")} />
      </FieldPair>
      <FieldPair>
        <NumberField {...getFigureProps("torque_nm")} />
        <NumberField {...getFigureProps("zero_to_100_s")} isDecimal label={t("vehicles.form.acceleration")} />
      </FieldPair>
      <NumberField {...getFigureProps("top_speed_kmh")} />
      <Text variant="caption" color={colors.textSecondary}>
        {t("vehicles.form.figuresHint")}
      </Text>
    </Card>
  );
}
