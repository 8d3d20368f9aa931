import { Field } from "@core/components/form/Field";
import { Card } from "@core/components/ui/Card";
import { IconButton } from "@core/components/ui/IconButton";
import { ListRow } from "@core/components/ui/ListRow";
import { Row } from "@core/components/ui/Row";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { Text } from "@core/components/ui/Text";
import { formatDate } from "@core/i18n/format";
import {
  FREQUENCIES,
  listRecurrenceDays,
  MAX_DATE_COUNT,
  MIN_DATE_COUNT,
} from "@pleins-phares/functions/domain/recurrence";
import { colors, radius, spacing } from "@themes";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatRecurrenceRule } from "../../format";

const CELL_PADDING = 3;

function DateCountStepper({ dateCount, onChange }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        isFilled
        icon="remove"
        label={t("gatherings.recurrence.removeDate")}
        disabled={dateCount === MIN_DATE_COUNT}
        onPress={() => onChange(dateCount - 1)}
      />
      <IconButton
        isFilled
        icon="add"
        label={t("gatherings.recurrence.addDate")}
        disabled={dateCount === MAX_DATE_COUNT}
        onPress={() => onChange(dateCount + 1)}
      />
    </Row>
  );
}

function DayGrid({ days }) {
  return (
    <View style={styles.grid}>
      {days.map((day) => (
        <View key={day} style={styles.cell}>
          <Text variant="caption" align="center" style={styles.day}>
            {formatDate(day, { timeZone: "UTC" })}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Edits `recurrence`, whose `frequency` is null for a single date, and previews its days from the form's start. */
export function RecurrenceField({ control, recurrence, onChange }) {
  const { t } = useTranslation();
  const startsAt = useWatch({ control, name: "starts_at" });
  const [firstDay] = startsAt.split("T");
  const options = [
    { value: null, label: t("gatherings.recurrence.once") },
    ...FREQUENCIES.map((value) => ({ value, label: t(`gatherings.recurrence.${value}`) })),
  ];

  return (
    <Card>
      <Field label={t("gatherings.recurrence.label")}>
        <SegmentedControl
          options={options}
          value={recurrence.frequency}
          onChange={(frequency) => onChange({ ...recurrence, frequency })}
          style={styles.frequencies}
        />
      </Field>
      {recurrence.frequency && (
        <>
          <ListRow
            title={t("gatherings.recurrence.dateCount", recurrence)}
            subtitle={formatRecurrenceRule(startsAt, recurrence.frequency)}
            trailing={
              <DateCountStepper
                dateCount={recurrence.dateCount}
                onChange={(dateCount) => onChange({ ...recurrence, dateCount })}
              />
            }
          />
          <DayGrid days={listRecurrenceDays(firstDay, recurrence)} />
          <Text variant="caption" color={colors.textSecondary}>
            {t("gatherings.recurrence.hint")}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frequencies: { backgroundColor: colors.surfaceRaised },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { width: "33.3%", padding: CELL_PADDING },
  day: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.accentHalo,
    borderRadius: radius.field,
    backgroundColor: colors.accentTint,
  },
});
