import { MINUTE_MS } from "../../functions/domain/durations";
import { NOW } from "./builders";
import { createUsers, readCollection, runCommand, writeDocuments } from "./server";

export const LYON_CELL = "u05kmc";
export const ECULLY_CELL = "u05kks";

export function addMinutes(minuteCount) {
  return new Date(NOW.getTime() + minuteCount * MINUTE_MS);
}

export function setCrossingsEnabled(userId, isEnabled) {
  return runCommand(userId, "setCrossingsEnabled", { isEnabled });
}

export async function createConsentingUsers(...userIds) {
  await createUsers(...userIds);
  await Promise.all(userIds.map((userId) => setCrossingsEnabled(userId, true)));
}

/** Sends a ping `elapsedMinutes` after NOW. */
export function sendPing(userId, elapsedMinutes = 0, geohash6 = LYON_CELL) {
  return runCommand(userId, "sendPing", { geohash6 }, { now: addMinutes(elapsedMinutes) });
}

export async function listCrossingIds() {
  return (await readCollection("crossings")).map(({ id }) => id);
}

export function generateUserIds(prefix, userCount) {
  return Array.from({ length: userCount }, (value, index) => `${prefix}${index}`);
}

/** Stores one crossing between "lea" and each of `otherUserIds`. */
export function writeCrossings(otherUserIds, { commune = "Lyon 2e", crossed_at = NOW } = {}) {
  const entries = otherUserIds.map((otherUserId) => [
    `crossings/lea_${otherUserId}_${crossed_at.toISOString().slice(0, 10)}`,
    { user_ids: ["lea", otherUserId].sort(), commune, crossed_at },
  ]);
  return writeDocuments(Object.fromEntries(entries));
}
