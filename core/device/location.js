import { AppError } from "@core/lib/errors";
import * as Location from "expo-location";
import pTimeout from "p-timeout";

const POSITION_TIMEOUT_MS = 15_000;

export function getPermission() {
  return Location.getForegroundPermissionsAsync();
}

export function requestPermission() {
  return Location.requestForegroundPermissionsAsync();
}

export async function getPosition() {
  try {
    const request = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
    const { coords } = await pTimeout(request, { milliseconds: POSITION_TIMEOUT_MS });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (error) {
    throw new AppError("position_unavailable", "the phone returned no position", { cause: error });
  }
}

/** Resolves to the `{ lat, lng }` of `address`, or to null when the phone's geocoder gives no answer. */
export async function geocodeAddress(address) {
  try {
    const [result] = await Location.geocodeAsync(address);
    return result ? { lat: result.latitude, lng: result.longitude } : null;
  } catch {
    // The geocoder rejects when offline, when throttled and, on Android, without location permission.
    return null;
  }
}
