export const TEST_PASSWORD = "pleins-phares";

export const MODERATOR_HANDLE = "alex.modo";

/** The seeded accounts that the development entry saves on the device. */
export const SAVED_HANDLES = ["camille.flat", "cc.lyon", MODERATOR_HANDLE];

export function getTestEmail(handle) {
  return `${handle}@pleinsphares.example`;
}

// Fixed ids keep the device's saved accounts valid when the emulators restart.
export function getTestUserId(handle) {
  return `seed-${handle.replaceAll(".", "-")}`;
}
