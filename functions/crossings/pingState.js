// A user's ping state is `{ last_ping_at, last_geohash6, unverified_ping_times, scan_key, is_scan_complete }`.
// The last two fields are the scan marker: the cell and day of the last scan, and whether that scan has ended.
import { CROSSING_WINDOW_MS } from "../domain/crossings.js";
import { MINUTE_MS } from "../domain/durations.js";

// A ping commits up to one request timeout after its `now`. Until then, other scans must still find the previous one.
const MAX_PING_GAP_MS = CROSSING_WINDOW_MS - MINUTE_MS;

export function getPingStateReference(db, userId) {
  return db.doc(`ping_states/${userId}`);
}

/** A user who stays in a scanned cell needs no other scan: each later arrival finds that user's ping. */
export function canSkipScan(state, scanKey, now) {
  return state?.scan_key === scanKey && state.is_scan_complete && now - state.last_ping_at <= MAX_PING_GAP_MS;
}

/** Leaves `scan_key` as it is, so that a marker cleared during the scan stays cleared. */
export function markScanComplete(db, userId) {
  return getPingStateReference(db, userId).update({ is_scan_complete: true });
}

/** Makes the next ping of `userId` scan its cell. `writer` is a transaction or a batch. */
export function clearScanMarker(db, writer, userId) {
  writer.set(getPingStateReference(db, userId), { scan_key: null }, { merge: true });
}

/** Erases every location from the ping state of `userId`, and keeps its times. */
export function clearStoredCells(db, writer, userId) {
  writer.set(getPingStateReference(db, userId), { last_geohash6: null, scan_key: null }, { merge: true });
}
