// The table is deflated, which takes 0.7 MB off the app's bundle. A lookup inflates only its two-digit prefix.
import { inflateSync, strFromU8, strToU8 } from "fflate";
import { COMPRESSED_COLUMNS_BY_PREFIX } from "./generated/communes.js";

export const POSTAL_CODE_PATTERN = /^\d{5}$/;

const rowsByPrefix = new Map();

export function normalizePostalCode(text) {
  return text.replace(/\s/g, "");
}

function inflateRows(prefix) {
  const compressedBytes = strToU8(atob(COMPRESSED_COLUMNS_BY_PREFIX[prefix]), true);
  const [postalCodes, depts, lats, lngs, names] = JSON.parse(strFromU8(inflateSync(compressedBytes)));
  return postalCodes.map((postalCode, index) => [postalCode, depts[index], lats[index], lngs[index], names[index]]);
}

function getRows(prefix) {
  if (!rowsByPrefix.has(prefix)) {
    rowsByPrefix.set(prefix, inflateRows(prefix));
  }
  return rowsByPrefix.get(prefix);
}

function convertToCommune([, dept, lat, lng, name]) {
  return { name, dept, lat, lng };
}

/** Returns the `{ name, dept, lat, lng }` of each commune served by `postalCode`, most populous first. */
export function findCommunes(postalCode) {
  const digits = normalizePostalCode(postalCode);
  const prefix = digits.slice(0, 2);
  const rows = prefix in COMPRESSED_COLUMNS_BY_PREFIX ? getRows(prefix) : [];
  return rows.filter(([rowPostalCode]) => rowPostalCode === digits).map(convertToCommune);
}

/** Inflates the whole table of about 35,000 rows: for server use only. */
export function listAllCommunes() {
  return Object.keys(COMPRESSED_COLUMNS_BY_PREFIX).flatMap(getRows).map(convertToCommune);
}
