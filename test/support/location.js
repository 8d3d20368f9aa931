import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";

/** Sets the answer that the user has given to the system's prompt: "granted" or "denied". */
export function setLocationPermission(status) {
  const response = { status, granted: status === "granted" };
  getForegroundPermissionsAsync.mockResolvedValue(response);
  requestForegroundPermissionsAsync.mockResolvedValue(response);
}
