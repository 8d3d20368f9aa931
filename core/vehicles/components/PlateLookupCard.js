import { FieldError } from "@core/components/form/Field";
import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { isFniPlate, normalizePlate } from "@pleins-phares/functions/domain/plates";
import { colors, spacing } from "@themes";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useLookUpPlate } from "../hooks";
import { PlateInput } from "./PlateInput";

export function PlateLookupCard({ form }) {
  const { t } = useTranslation();
  const lookUpPlate = useLookUpPlate();
  const {
    field: { value: plateText, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: "plate" });

  const { runAction: fillFromPlate, isPending } = useAction(async (plate) => {
    const knownFields = Object.entries(await lookUpPlate(plate)).filter(([, value]) => value !== null);
    for (const [name, value] of knownFields) {
      form.setValue(name, String(value), { shouldDirty: true, shouldValidate: true });
    }
    showToast(t("vehicles.plate.found"));
  });

  function changePlate(text) {
    form.clearErrors("plate");
    onChange(text);
  }

  function submitPlate() {
    const plate = normalizePlate(plateText);
    if (!plate) {
      form.setError("plate", { message: isFniPlate(plateText) ? "plate_old_format" : "plate_invalid" });
    } else if (!isPending) {
      Keyboard.dismiss();
      fillFromPlate(plate);
    }
  }

  return (
    <Card style={styles.card}>
      <PlateInput
        label={t("vehicles.plate.label")}
        value={plateText}
        isInvalid={Boolean(error)}
        onChangeText={changePlate}
        onSubmitEditing={submitPlate}
      />
      <FieldError error={error} />
      <Button
        isCompact
        variant="secondary"
        icon="flash"
        label={t("vehicles.plate.lookUp")}
        isLoading={isPending}
        onPress={submitPlate}
      />
      <Row gap={6}>
        <Icon name="lock-closed" size={14} color={colors.textSecondary} />
        <Text variant="caption" color={colors.textSecondary} style={styles.privacy}>
          {t("vehicles.plate.privacy")}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  privacy: { flex: 1 },
});
