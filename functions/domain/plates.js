// SIV is the format issued since 2009 (AB-123-CD); FNI is the previous one (1234 AB 69).
export const SIV_PATTERN = /^[A-Z]{2}-\d{3}-[A-Z]{2}$/;
const FNI_PATTERN = /^\d{1,4} [A-Z]{1,3} (\d{2,3}|2[AB])$/;
const SIV_GROUPS_PATTERN = /^(.{0,2})(.{0,3})(.*)$/;
const FNI_GROUPS_PATTERN = /^(\d+)([A-Z]*)(.*)$/;

export const MAX_PLATE_LENGTH = "1234 ABC 974".length;

/** Formats a partly typed plate. It never ends in a separator, so that backspace always deletes a character. */
export function formatPlate(text) {
  const characters = text.toUpperCase().replace(/[^A-Z0-9]/g, "");
  const fniMatch = characters.match(FNI_GROUPS_PATTERN);
  const [, ...groups] = fniMatch ?? characters.match(SIV_GROUPS_PATTERN);
  return groups.filter(Boolean).join(fniMatch ? " " : "-");
}

/** Returns `text` as "AB-123-CD", or null when it is not an SIV plate. */
export function normalizePlate(text) {
  const plate = formatPlate(text);
  return SIV_PATTERN.test(plate) ? plate : null;
}

export function isFniPlate(text) {
  return FNI_PATTERN.test(formatPlate(text));
}
