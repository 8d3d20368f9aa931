import { CROSSING_RETENTION_MS } from "../domain/crossings.js";
import { deleteMatches } from "../lib/queries.js";
import { getPingStateReference } from "./pingState.js";
import { buildPairCrossingsQuery, buildUserCrossingsQuery, buildUserPingsQuery } from "./queries.js";

/** Removes the crossings between the caller and `otherUserId`. Call it after the commit of their block. */
export function removePairCrossings({ db, userId }, otherUserId) {
  return deleteMatches(buildPairCrossingsQuery(db, [userId, otherUserId]));
}

/** Removes every ping and crossing of `userId`. The pings go first, since they produce crossings. */
export async function removeUserCrossingData({ db }, userId) {
  await deleteMatches(buildUserPingsQuery(db, userId));
  await getPingStateReference(db, userId).delete();
  await deleteMatches(buildUserCrossingsQuery(db, userId));
}

export async function removeOldCrossingData({ db, now }) {
  const cutoff = new Date(now - CROSSING_RETENTION_MS);
  await deleteMatches(db.collection("pings").where("created_at", "<=", cutoff));
  await deleteMatches(db.collection("ping_states").where("last_ping_at", "<=", cutoff));
  await deleteMatches(db.collection("crossings").where("crossed_at", "<=", cutoff));
}
