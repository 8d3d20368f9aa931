import { getTimeZone } from "../domain/areas.js";
import { PING_INTERVAL_MS } from "../domain/crossings.js";
import { toLocalDate } from "../domain/dates.js";
import { CommandError } from "../lib/CommandError.js";
import { findDocuments } from "../lib/documents.js";
import { checkPingSpeed } from "./checkPingSpeed.js";
import { findCellCommune } from "./findCellCommune.js";
import { canSkipScan, getPingStateReference, markScanComplete } from "./pingState.js";
import { scanCell } from "./scanCell.js";

/** Replaces the caller's ping in the cell. Resolves to whether the cell must be scanned. */
function commitPing(context, { geohash6, day }) {
  const { db, userId, now } = context;
  const consentsReference = db.doc(`users/${userId}/private/consents`);
  const stateReference = getPingStateReference(db, userId);
  const scanKey = `${geohash6}_${day}`;

  return db.runTransaction(async (transaction) => {
    const [consents, state] = await findDocuments(transaction, [consentsReference, stateReference]);
    if (!consents?.crossings_enabled) {
      throw new CommandError("crossings_disabled", `userId ${userId} has not consented to crossings`);
    }
    if (state?.last_ping_at && now - state.last_ping_at < PING_INTERVAL_MS) {
      throw new CommandError("ping_too_soon", `userId ${userId} sent a ping less than ${PING_INTERVAL_MS} ms ago`);
    }
    const unverifiedPingTimes = checkPingSpeed(context, state, geohash6);
    const startsScan = !canSkipScan(state, scanKey, now);
    transaction.set(stateReference, {
      last_ping_at: now,
      last_geohash6: geohash6,
      unverified_ping_times: unverifiedPingTimes,
      scan_key: scanKey,
      is_scan_complete: !startsScan,
    });
    transaction.set(db.doc(`pings/${userId}_${geohash6}`), {
      user_id: userId,
      geohash6,
      created_at: now,
      starts_scan: startsScan,
    });
    return startsScan;
  });
}

/** The commit precedes the scan, so that the later of two simultaneous pings finds the other. */
export async function sendPing(context, { geohash6 }) {
  const commune = findCellCommune(geohash6);
  if (!commune) {
    throw new CommandError("outside_france", "geohash6 is not a cell of France");
  }
  const day = toLocalDate(context.now, getTimeZone(commune.dept));

  if (await commitPing(context, { geohash6, day })) {
    await scanCell(context, { geohash6, day, commune: commune.name });
    await markScanComplete(context.db, context.userId);
  }
}
