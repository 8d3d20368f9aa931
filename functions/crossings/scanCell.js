import { GrpcStatus } from "firebase-admin/firestore";
import { CROSSING_WINDOW_MS } from "../domain/crossings.js";
import { HOUR_MS } from "../domain/durations.js";
import { listExcludedUserIds } from "../friends/relations.js";
import { removePairCrossings } from "./removeCrossingData.js";

async function listNearbyUserIds({ db, userId, now }, geohash6) {
  const { docs: pings } = await db
    .collection("pings")
    .where("geohash6", "==", geohash6)
    .where("created_at", ">=", new Date(now - CROSSING_WINDOW_MS))
    .get();
  const ownPing = pings.find((ping) => ping.get("user_id") === userId);
  // The caller has turned crossings off since the commit.
  if (!ownPing) {
    return [];
  }
  // Of two simultaneous scans, only the one whose ping committed last writes the crossing.
  return pings
    .filter((ping) => ping !== ownPing && !(ping.get("starts_scan") && ping.updateTime > ownPing.updateTime))
    .map((ping) => ping.get("user_id"));
}

function ignoreExistingDocument(error) {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) {
    throw error;
  }
}

async function createCrossings({ db, userId, now }, otherUserIds, { day, commune }) {
  const crossedAt = new Date(Math.floor(now / HOUR_MS) * HOUR_MS);
  const writer = db.bulkWriter();
  const writes = otherUserIds.map((otherUserId) => {
    const userIds = [userId, otherUserId].sort();
    return writer
      .create(db.doc(`crossings/${userIds.join("_")}_${day}`), { user_ids: userIds, commune, crossed_at: crossedAt })
      .catch(ignoreExistingDocument);
  });
  await Promise.all([...writes, writer.close()]);
}

/** Creates the missing crossings of `day` between the caller and the users with a recent ping in `geohash6`. */
export async function scanCell(context, { geohash6, day, commune }) {
  const { db, userId } = context;
  const nearbyUserIds = await listNearbyUserIds(context, geohash6);
  if (nearbyUserIds.length === 0) {
    return;
  }
  const excludedUserIds = await listExcludedUserIds(db, userId);
  const crossedUserIds = nearbyUserIds.filter((id) => !excludedUserIds.includes(id));
  await createCrossings(context, crossedUserIds, { day, commune });

  // A block made during the scan may have removed the pair's crossings before this one was written.
  const newlyExcludedUserIds = (await listExcludedUserIds(db, userId)).filter((id) => crossedUserIds.includes(id));
  await Promise.all(newlyExcludedUserIds.map((otherUserId) => removePairCrossings(context, otherUserId)));
}
