// The package's newer API opens the event form only after a permission request; the legacy one needs none.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17;

/** Resolves to whether openEventForm is allowed. It prompts only on the iOS versions that require it. */
export async function requestAccess() {
  const isRequired = Platform.OS === "ios" && parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_PERMISSION;
  return !isRequired || (await requestCalendarPermissionsAsync()).granted;
}

/** Opens the system's form on `event`: `{ title, startDate, endDate, timeZone, location, notes, url }`. */
export function openEventForm(event) {
  return createEventInCalendarAsync(event);
}
