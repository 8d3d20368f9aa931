import { FieldError } from "@core/components/form/Field";
import { FormScreen } from "@core/components/form/FormScreen";
import { ScrollTarget } from "@core/components/form/FormScrollView";
import { TextField } from "@core/components/form/TextField";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { Icon } from "@core/components/ui/Icon";
import { OptionRow } from "@core/components/ui/OptionRow";
import { Text } from "@core/components/ui/Text";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_REPORT_DETAILS_LENGTH, REPORT_REASONS } from "@pleins-phares/functions/domain/moderation";
import { createReportSchema } from "@pleins-phares/functions/domain/schemas/moderation";
import { colors, spacing } from "@themes";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ICONS_BY_REASON } from "../appearance";
import { useCreateReport } from "../hooks";

function ReasonField({ control }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "reason" });
  return (
    <ScrollTarget ref={ref} style={styles.field}>
      <Text variant="overline" role="heading" color={colors.accent}>
        {t("moderation.report.question")}
      </Text>
      <FieldError error={error} />
      <Card role="radiogroup" style={styles.options}>
        {REPORT_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            label={t(`moderation.reasons.${reason}`)}
            leading={
              <Icon name={ICONS_BY_REASON[reason]} color={reason === value ? colors.accent : colors.textSecondary} />
            }
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Card>
    </ScrollTarget>
  );
}

export function ReportForm({ target, onSent }) {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const form = useForm({
    defaultValues: { ...target, reason: null, details: "" },
    resolver: zodResolver(createReportSchema),
  });
  useDiscardGuard(Boolean(form.formState.dirtyFields.details));
  const submitProps = useSubmit(form, async (report) => {
    await createReport(report);
    onSent();
  });

  return (
    <FormScreen
      isModal
      title={t(`moderation.report.actions.${target.targetType}`)}
      submitLabel={t("moderation.report.submit")}
      {...submitProps}
    >
      <ReasonField control={form.control} />
      <Card>
        <TextField
          multiline
          control={form.control}
          name="details"
          label={t("moderation.report.details")}
          placeholder={t("moderation.report.detailsPlaceholder")}
          maxLength={MAX_REPORT_DETAILS_LENGTH}
        />
      </Card>
      <Text variant="caption" color={colors.textSecondary}>
        {t("moderation.report.footnote")}
      </Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { gap: 0, paddingVertical: 0 },
});
