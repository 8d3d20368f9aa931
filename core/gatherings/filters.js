// Filters are `{ area, period, category }`.
// `period` is `{ preset }`, plus `firstDay` and `lastDay` ("yyyy-MM-dd") for the "custom" preset.
// `category` is "car", "moto" or null; both categories include mixed gatherings.
import { isDepartmentInArea } from "@core/areas/areaFilters";
import { getTimeZone } from "@pleins-phares/functions/domain/areas";
import { addDaysToLocalDate, fromLocalDateTime, toLocalDate } from "@pleins-phares/functions/domain/dates";

export const PERIOD_PRESETS = ["all", "today", "weekend", "month"];
const MONTH_PRESET_DAY_COUNT = 30;

function getPeriodDays({ preset, firstDay, lastDay }, today) {
  switch (preset) {
    case "today":
      return [today, today];
    case "weekend": {
      const sunday = addDaysToLocalDate(today, (7 - new Date(today).getUTCDay()) % 7);
      return [addDaysToLocalDate(sunday, -1), sunday];
    }
    case "month":
      return [today, addDaysToLocalDate(today, MONTH_PRESET_DAY_COUNT)];
    default:
      return [firstDay, lastDay];
  }
}

export function isPeriodOver({ preset, lastDay }, now) {
  return preset === "custom" && lastDay < toLocalDate(now);
}

/** Returns the `{ fromMs, toMs }` that a gathering must overlap. Days are those of the département, or of the phone. */
export function resolveTimeRange({ area, period }, now) {
  if (period.preset === "all") {
    return { fromMs: now, toMs: Infinity };
  }
  const timeZone = area.dept && getTimeZone(area.dept);
  const [firstDay, lastDay] = getPeriodDays(period, toLocalDate(now, timeZone));
  return {
    fromMs: Math.max(now, fromLocalDateTime(`${firstDay}T00:00`, timeZone)),
    toMs: fromLocalDateTime(`${addDaysToLocalDate(lastDay, 1)}T00:00`, timeZone).getTime(),
  };
}

export function listMatchingTypes(category) {
  return [category, "mixed"];
}

/** Applies `filters` on the device, to gatherings or to their map pins. */
export function filterGatherings(gatherings, filters, now) {
  const { fromMs, toMs } = resolveTimeRange(filters, now);
  const types = filters.category && listMatchingTypes(filters.category);
  return gatherings.filter(
    ({ starts_at, ends_at, dept, type }) =>
      ends_at > fromMs &&
      starts_at < toMs &&
      isDepartmentInArea(dept, filters.area) &&
      (!types || types.includes(type)),
  );
}
