import { AreaChip } from "@core/areas/components/AreaChip";
import { CategoryChips } from "@core/components/ui/CategoryChips";
import { Chip } from "@core/components/ui/Chip";
import { ChipRow } from "@core/components/ui/ChipRow";
import { formatDate } from "@core/i18n/format";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useGatheringFilters } from "../hooks";
import { PeriodSheet } from "./PeriodSheet";

function formatDayRange({ firstDay, lastDay }) {
  return [...new Set([firstDay, lastDay])]
    .map((day) => formatDate(day, { timeZone: "UTC", style: "dayMonth" }))
    .join(" – ");
}

export function GatheringFilterBar({ style }) {
  const { t } = useTranslation();
  const { filters, setFilters } = useGatheringFilters();
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const { preset } = filters.period;
  const presetLabel = preset === "all" ? t("gatherings.period.title") : t(`gatherings.period.${preset}`);

  return (
    <>
      <ChipRow style={style}>
        <AreaChip area={filters.area} onChange={(area) => setFilters({ area })} />
        <Chip
          hasMenu
          label={preset === "custom" ? formatDayRange(filters.period) : presetLabel}
          isSelected={preset !== "all"}
          onPress={() => setIsPeriodSheetOpen(true)}
        />
        <CategoryChips category={filters.category} onChange={(category) => setFilters({ category })} />
      </ChipRow>
      {isPeriodSheetOpen && (
        <PeriodSheet
          period={filters.period}
          onSelect={(period) => setFilters({ period })}
          onClose={() => setIsPeriodSheetOpen(false)}
        />
      )}
    </>
  );
}
