import { findDepartment, getTimeZone } from "../domain/areas.js";
import { isStartAllowed } from "../domain/gatherings.js";
import { findCommunes } from "../domain/postalCodes.js";
import { CommandError } from "../lib/CommandError.js";

// A postal code outside the table (CEDEX, Monaco) keeps the commune and département that the organiser entered.
function assertCommuneMatches({ postal_code, commune, dept }) {
  const communes = findCommunes(postal_code);
  if (communes.length > 0 && !communes.some((candidate) => candidate.name === commune && candidate.dept === dept)) {
    throw new CommandError(
      "commune_mismatch",
      `postal_code ${postal_code} does not serve commune ${commune} in dept ${dept}`,
    );
  }
}

/** Checks the organiser's `input` against the clock and the postal table, and returns the fields to store. */
export function buildGatheringFields(input, { now, previousStartsAt }) {
  if (!isStartAllowed({ startsAt: input.starts_at, previousStartsAt, now })) {
    throw new CommandError("start_in_past", `starts_at ${input.starts_at} is not after now ${now.toISOString()}`);
  }
  assertCommuneMatches(input);
  return {
    ...input,
    starts_at: new Date(input.starts_at),
    ends_at: new Date(input.ends_at),
    region: findDepartment(input.dept).region,
    time_zone: getTimeZone(input.dept),
  };
}
