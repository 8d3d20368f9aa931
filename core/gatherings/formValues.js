// The form holds `starts_at` and `ends_at` as local date-times of the gathering's département.
import { getTimeZone, METROPOLITAN_BOUNDS } from "@pleins-phares/functions/domain/areas";
import {
  addDaysToLocalDate,
  fromLocalDateTime,
  toLocalDate,
  toLocalDateTime,
} from "@pleins-phares/functions/domain/dates";
import { isStartAllowed } from "@pleins-phares/functions/domain/gatherings";
import { getBoundsCenter } from "@pleins-phares/functions/domain/geometry";
import { shiftEnd } from "@pleins-phares/functions/domain/recurrence";
import { gatheringSchema } from "@pleins-phares/functions/domain/schemas/gatherings";
import * as z from "zod";

/** A new gathering is proposed for next Sunday morning, when most are held. */
export function buildDefaultValues(now) {
  const today = toLocalDate(now);
  const nextSunday = addDaysToLocalDate(today, 7 - new Date(today).getUTCDay());
  return {
    title: "",
    type: "car",
    starts_at: `${nextSunday}T10:00`,
    ends_at: `${nextSunday}T13:00`,
    postal_code: "",
    commune: "",
    dept: null,
    address: "",
    ...getBoundsCenter(METROPOLITAN_BOUNDS),
    cover_url: null,
    description: "",
  };
}

export function convertToFormValues(gathering) {
  const values = Object.fromEntries(Object.keys(gatheringSchema.shape).map((field) => [field, gathering[field]]));
  return {
    ...values,
    starts_at: toLocalDateTime(gathering.starts_at, gathering.time_zone),
    ends_at: toLocalDateTime(gathering.ends_at, gathering.time_zone),
  };
}

/** A copy is proposed at the same time, on the first such weekday after both the original and today. */
export function buildDuplicateValues(gathering, now) {
  const values = convertToFormValues(gathering);
  const [originalDay, startTime] = values.starts_at.split("T");
  const latestDay = toLocalDate(Math.max(gathering.starts_at, now), gathering.time_zone);
  const daysSinceWeekday = (new Date(latestDay).getUTCDay() - new Date(originalDay).getUTCDay() + 7) % 7;
  const startsAt = `${addDaysToLocalDate(latestDay, 7 - daysSinceWeekday)}T${startTime}`;
  return { ...values, starts_at: startsAt, ends_at: shiftEnd(values, startsAt) };
}

function convertToCommandInput(values) {
  const timeZone = getTimeZone(values.dept);
  return {
    ...values,
    starts_at: fromLocalDateTime(values.starts_at, timeZone).toISOString(),
    ends_at: fromLocalDateTime(values.ends_at, timeZone).toISOString(),
  };
}

/** Parses form values into the input of the create and update commands. */
export function buildFormSchema(previousStartsAt) {
  return z.preprocess(
    convertToCommandInput,
    gatheringSchema.refine(
      ({ starts_at: startsAt }) => isStartAllowed({ startsAt, previousStartsAt, now: Date.now() }),
      {
        path: ["starts_at"],
        message: "start_in_past",
        when: () => true,
      },
    ),
  );
}
