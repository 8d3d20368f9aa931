import { DateTimeField } from "@core/components/form/DateTimeField";
import { FieldError, FieldPair } from "@core/components/form/Field";
import { Card } from "@core/components/ui/Card";
import { Text } from "@core/components/ui/Text";
import { capitalizeText } from "@core/i18n/format";
import { getTimeZone } from "@pleins-phares/functions/domain/areas";
import { fromLocalDateTime } from "@pleins-phares/functions/domain/dates";
import { shiftEnd } from "@pleins-phares/functions/domain/recurrence";
import { colors } from "@themes";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatTimeZoneLabel } from "../../format";

export function ScheduleFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const {
    field: { ref: startRef, value: startsAt },
    fieldState: { error: startError },
  } = useController({ control, name: "starts_at" });
  const {
    field: { ref: endRef, value: endsAt },
    fieldState: { error: endError },
  } = useController({ control, name: "ends_at" });
  const dept = useWatch({ control, name: "dept" });
  const timeZone = getTimeZone(dept);
  const timeZoneLabel = dept && formatTimeZoneLabel(fromLocalDateTime(startsAt, timeZone), timeZone);

  function setSchedule(nextStartsAt, nextEndsAt) {
    form.setValue("starts_at", nextStartsAt, { shouldDirty: true });
    form.setValue("ends_at", nextEndsAt, { shouldDirty: true });
    form.trigger(["starts_at", "ends_at"]);
  }

  return (
    <Card>
      <FieldPair>
        <DateTimeField
          ref={startRef}
          label={t("gatherings.form.start")}
          value={startsAt}
          isInvalid={Boolean(startError)}
          onChange={(value) => setSchedule(value, shiftEnd(form.getValues(), value))}
        />
        <DateTimeField
          ref={endRef}
          label={t("gatherings.form.end")}
          value={endsAt}
          isInvalid={Boolean(endError)}
          onChange={(value) => setSchedule(startsAt, value)}
        />
      </FieldPair>
      {timeZoneLabel && (
        <Text variant="caption" color={colors.accent}>
          {capitalizeText(timeZoneLabel)}
        </Text>
      )}
      <FieldError error={startError ?? endError} />
    </Card>
  );
}
