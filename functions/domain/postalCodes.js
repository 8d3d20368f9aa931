import { COMMUNE_ROWS_BY_PREFIX } from "./generated/communes.js";

export const POSTAL_CODE_PATTERN = /^\d{5}$/;

export function normalizePostalCode(text) {
  return text.replace(/\s/g, "");
}

function parseCommuneRow(row) {
  const [, name, dept, lat, lng] = row.split("|");
  return { name: decodeURIComponent(name), dept, lat: Number(lat), lng: Number(lng) };
}

/** Returns the `{ name, dept, lat, lng }` of each commune served by `postalCode`, most populous first. */
export function findCommunes(postalCode) {
  const digits = normalizePostalCode(postalCode);
  const rows = COMMUNE_ROWS_BY_PREFIX[digits.slice(0, 2)] ?? "";
  return rows
    .split(";")
    .filter((row) => row.startsWith(`${digits}|`))
    .map(parseCommuneRow);
}

/** Parses the whole table of about 35,000 rows: for server use only. */
export function listAllCommunes() {
  return Object.values(COMMUNE_ROWS_BY_PREFIX).flatMap((rows) => rows.split(";").map(parseCommuneRow));
}
