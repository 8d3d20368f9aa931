import { HOUR_MS, MINUTE_MS } from "@pleins-phares/functions/domain/durations";

/** Rounds `durationMs` down to `{ value: 19, unit: "h" }` or, under an hour, to minutes (at least one). */
export function roundDuration(durationMs) {
  return durationMs >= HOUR_MS
    ? { value: Math.floor(durationMs / HOUR_MS), unit: "h" }
    : { value: Math.max(Math.floor(durationMs / MINUTE_MS), 1), unit: "min" };
}
