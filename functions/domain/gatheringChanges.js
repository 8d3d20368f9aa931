// Tells the edits that savers must hear about from corrections. `previous` and `next` are a gathering's stored fields.
import { MINUTE_MS } from "./durations.js";
import { computeDistanceKm } from "./geometry.js";
import { normalizeSearchText } from "./search.js";

const MAX_PIN_ADJUSTMENT_KM = 0.3;
const MAX_TYPO_LENGTH = 2;

export function hasStartChanged(previous, next) {
  return Math.abs(next.starts_at - previous.starts_at) >= MINUTE_MS;
}

// The length of the longer text, without the prefix and the suffix that the two have in common.
function measureEditLength(first, second) {
  const minLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < minLength && first[prefixLength] === second[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (prefixLength + suffixLength < minLength && first.at(-1 - suffixLength) === second.at(-1 - suffixLength)) {
    suffixLength += 1;
  }
  return Math.max(first.length, second.length) - prefixLength - suffixLength;
}

function isAddressCorrection(previousAddress, nextAddress) {
  const previousText = normalizeSearchText(previousAddress);
  const nextText = normalizeSearchText(nextAddress);
  return nextText.includes(previousText) || measureEditLength(previousText, nextText) <= MAX_TYPO_LENGTH;
}

/** Fixing a typo in the address, adding a detail to it or adjusting the pin keeps the same venue. */
export function hasVenueChanged(previous, next) {
  return (
    computeDistanceKm(previous, next) > MAX_PIN_ADJUSTMENT_KM || !isAddressCorrection(previous.address, next.address)
  );
}
