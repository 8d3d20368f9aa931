import { findRowError } from "./commandScenario";
import { COMMAND_TABLE } from "./commandTable";

const OVERSIZED_LENGTH = 5000;
const ID_PATH_PATTERN = /(Id|[_.]id|Ids\.0|listGroupMembers\.cursor)$/;

function getType(value) {
  if (value === null) {
    return "null";
  }
  return Array.isArray(value) ? "array" : typeof value;
}

// Each of the functions below receives a field's value and dotted path, and returns the values to try in its place.

export function omitValue() {
  return [undefined];
}

export function changeType(value) {
  const otherValues = value === null ? [true] : ["1", 1, true, [], {}];
  return otherValues.filter((otherValue) => getType(otherValue) !== getType(value));
}

export function enlargeValue(value) {
  const buildersByType = {
    string: () => ["a".repeat(OVERSIZED_LENGTH) + value],
    number: () => [Number.MAX_SAFE_INTEGER],
    array: () => [new Array(OVERSIZED_LENGTH).fill(value[0])],
  };
  return buildersByType[getType(value)]?.() ?? [];
}

export function addUnknownField(value) {
  return getType(value) === "object" ? [{ ...value, certified: true }] : [];
}

export function insertSlashInId(value, path) {
  return ID_PATH_PATTERN.test(path) ? ["lea/private/settings"] : [];
}

/** Returns a `{ path, variant }` per replacement of `value` or of one of its fields. An array's first item stands for all. */
function listVariants(value, path, listReplacements) {
  const ownVariants = listReplacements(value, path).map((variant) => ({ path, variant }));
  const entries = typeof value === "object" ? Object.entries(value ?? {}) : [];
  const fieldVariants = (Array.isArray(value) ? entries.slice(0, 1) : entries).flatMap(([key, field]) =>
    listVariants(field, `${path}.${key}`, listReplacements).map((fieldVariant) => ({
      path: fieldVariant.path,
      variant: Array.isArray(value) ? value.with(0, fieldVariant.variant) : { ...value, [key]: fieldVariant.variant },
    })),
  );
  return [...ownVariants, ...fieldVariants];
}

/** Sends every variant of every input of COMMAND_TABLE, and resolves to the paths of those that pass validation. */
export async function listAcceptedPaths(listReplacements) {
  const acceptedPaths = [];
  for (const [name, userId, input] of COMMAND_TABLE) {
    for (const { path, variant } of listVariants(input, name, listReplacements)) {
      // The callable protocol sends a missing input as null.
      if ((await findRowError([name, userId, variant ?? null])) !== "invalid_input") {
        acceptedPaths.push(path);
      }
    }
  }
  return acceptedPaths;
}
