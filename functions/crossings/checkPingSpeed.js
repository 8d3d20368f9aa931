import ngeohash from "ngeohash";
import { HOUR_MS } from "../domain/durations.js";
import { computeDistanceKm } from "../domain/geometry.js";
import { CommandError } from "../lib/CommandError.js";

// Faster than a high-speed train.
const MAX_SPEED_KMH = 350;
// A flight takes one, as does turning crossings off and on. A wrong position takes two: to it, and back.
const MAX_HOURLY_UNVERIFIED_PING_COUNT = 3;

function decodeCenter(geohash6) {
  const { latitude, longitude } = ngeohash.decode(geohash6);
  return { lat: latitude, lng: longitude };
}

function isSpeedVerified({ last_geohash6: lastGeohash6, last_ping_at: lastPingAt }, geohash6, now) {
  // Turning crossings off erases the last cell.
  if (!lastGeohash6) {
    return false;
  }
  const distanceKm = computeDistanceKm(decodeCenter(lastGeohash6), decodeCenter(geohash6));
  return distanceKm <= (MAX_SPEED_KMH * (now - lastPingAt)) / HOUR_MS;
}

/** Returns the `unverified_ping_times` of the caller's ping `state` after a ping in `geohash6`, or refuses that ping. */
export function checkPingSpeed({ userId, now }, state, geohash6) {
  const recentTimes = (state?.unverified_ping_times ?? []).filter((time) => now - time < HOUR_MS);
  if (!state?.last_ping_at || isSpeedVerified(state, geohash6, now)) {
    return recentTimes;
  }
  if (recentTimes.length >= MAX_HOURLY_UNVERIFIED_PING_COUNT) {
    throw new CommandError(
      "ping_too_far",
      `userId ${userId} has reached MAX_HOURLY_UNVERIFIED_PING_COUNT ${MAX_HOURLY_UNVERIFIED_PING_COUNT}`,
    );
  }
  return [...recentTimes, now];
}
