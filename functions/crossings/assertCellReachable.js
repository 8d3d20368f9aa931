import ngeohash from "ngeohash";
import { HOUR_MS } from "../domain/durations.js";
import { computeDistanceKm } from "../domain/geometry.js";
import { CommandError } from "../lib/CommandError.js";

// Faster than a high-speed train.
const MAX_SPEED_KMH = 350;
// The duration of a flight overseas, after which any cell is reachable.
const MAX_TRAVEL_DURATION_MS = 8 * HOUR_MS;
const UNCHECKED_PING_INTERVAL_MS = HOUR_MS;

function decodeCenter(geohash6) {
  const { latitude, longitude } = ngeohash.decode(geohash6);
  return { lat: latitude, lng: longitude };
}

/** Turning crossings off erases the last cell, so the speed of the next ping cannot be checked. */
export function isLastCellErased(state) {
  return Boolean(state?.last_ping_at) && !state.last_geohash6;
}

function isCellReachable(state, geohash6, now) {
  if (isLastCellErased(state)) {
    return now - (state.unchecked_ping_at ?? 0) >= UNCHECKED_PING_INTERVAL_MS;
  }
  const distanceKm = computeDistanceKm(decodeCenter(state.last_geohash6), decodeCenter(geohash6));
  return now - state.last_ping_at >= Math.min((distanceKm / MAX_SPEED_KMH) * HOUR_MS, MAX_TRAVEL_DURATION_MS);
}

/** Refuses a cell that the caller cannot have reached since the last ping in their ping `state`. */
export function assertCellReachable({ userId, now }, state, geohash6) {
  if (state?.last_ping_at && !isCellReachable(state, geohash6, now)) {
    throw new CommandError(
      "ping_too_far",
      `userId ${userId} is not known to have reached geohash6 within MAX_SPEED_KMH ${MAX_SPEED_KMH}`,
    );
  }
}
