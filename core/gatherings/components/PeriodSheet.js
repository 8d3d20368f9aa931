import { DateTimeField } from "@core/components/form/DateTimeField";
import { FieldPair } from "@core/components/form/Field";
import { Button } from "@core/components/ui/Button";
import { OptionRow } from "@core/components/ui/OptionRow";
import { Sheet } from "@core/components/ui/Sheet";
import { addDaysToLocalDate, toLocalDate } from "@pleins-phares/functions/domain/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { PERIOD_PRESETS } from "../filters";

const DEFAULT_RANGE_DAY_COUNT = 7;

/** A past day becomes today, since only upcoming gatherings are listed. */
function DayField({ label, day, onChange }) {
  function selectDay(localDateTime) {
    const [selectedDay] = localDateTime.split("T");
    const today = toLocalDate(Date.now());
    onChange(selectedDay < today ? today : selectedDay);
  }

  return <DateTimeField mode="date" label={label} value={`${day}T12:00`} onChange={selectDay} />;
}

export function PeriodSheet({ period, onSelect, onClose }) {
  const { t } = useTranslation();
  const [range, setRange] = useState(period.preset === "custom" ? period : null);

  function selectPeriod(nextPeriod) {
    onClose();
    onSelect(nextPeriod);
  }

  function startCustomRange() {
    const today = toLocalDate(Date.now());
    setRange(range ?? { firstDay: today, lastDay: addDaysToLocalDate(today, DEFAULT_RANGE_DAY_COUNT) });
  }

  return (
    <Sheet title={t("gatherings.period.title")} onClose={onClose}>
      <ScrollView role="radiogroup" alwaysBounceVertical={false}>
        {PERIOD_PRESETS.map((preset) => (
          <OptionRow
            key={preset}
            label={t(`gatherings.period.${preset}`)}
            isSelected={!range && preset === period.preset}
            onPress={() => selectPeriod({ preset })}
          />
        ))}
        <OptionRow label={t("gatherings.period.custom")} isSelected={range !== null} onPress={startCustomRange} />
      </ScrollView>
      {range && (
        <>
          <FieldPair>
            <DayField
              label={t("gatherings.period.firstDay")}
              day={range.firstDay}
              onChange={(firstDay) =>
                setRange({ firstDay, lastDay: firstDay > range.lastDay ? firstDay : range.lastDay })
              }
            />
            <DayField
              label={t("gatherings.period.lastDay")}
              day={range.lastDay}
              onChange={(lastDay) =>
                setRange({ firstDay: lastDay < range.firstDay ? lastDay : range.firstDay, lastDay })
              }
            />
          </FieldPair>
          <Button label={t("common.apply")} onPress={() => selectPeriod({ ...range, preset: "custom" })} />
        </>
      )}
    </Sheet>
  );
}
