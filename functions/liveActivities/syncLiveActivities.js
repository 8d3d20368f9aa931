import { createHash } from "node:crypto";
import { DEFAULT_LANGUAGE } from "../domain/languages.js";
import {
  buildLiveActivityProps,
  LIVE_ACTIVITY_LEAD_TIME_MS,
  LIVE_ACTIVITY_MAX_AGE_MS,
  LIVE_ACTIVITY_RENEWAL_AGE_MS,
} from "../domain/liveActivities.js";
import { findDocument } from "../lib/documents.js";
import { listMatches } from "../lib/queries.js";
import { syncUserLiveActivities } from "./syncUserLiveActivities.js";

const USER_BATCH_SIZE = 100;

// Ordering by ends_at lets the index of the gatherings list serve this query.
async function listDueGatherings({ db, now }) {
  const gatherings = await listMatches(
    db
      .collection("gatherings")
      .where("is_hidden", "==", false)
      .where("status", "==", "published")
      .where("starts_at", "<=", new Date(now.getTime() + LIVE_ACTIVITY_LEAD_TIME_MS))
      .orderBy("starts_at")
      .orderBy("ends_at"),
  );
  return gatherings.filter(({ ends_at }) => ends_at > now);
}

function hashActivityContent(gathering, now) {
  const props = buildLiveActivityProps(gathering, { language: DEFAULT_LANGUAGE, now });
  return createHash("sha256").update(JSON.stringify(props)).digest("base64");
}

/** The users who saved or show one of `changedGatheringIds`, or whose phone awaits a sync, an end or a renewal. */
async function listAffectedUserIds({ db, now }, changedGatheringIds) {
  const devices = db.collection("push_tokens");
  const queries = [
    devices.where("is_activity_sync_pending", "==", true),
    devices.where("live_activity.props.endsAt", "<=", now.getTime()),
    devices
      .where("live_activity.started_at", "<=", new Date(now - LIVE_ACTIVITY_RENEWAL_AGE_MS))
      .where("live_activity.started_at", ">", new Date(now - LIVE_ACTIVITY_MAX_AGE_MS)),
    ...changedGatheringIds.flatMap((id) => [
      db.collection(`gatherings/${id}/saves`),
      devices.where("live_activity.props.gatheringId", "==", id),
    ]),
  ];
  const documents = (await Promise.all(queries.map(listMatches))).flat();
  return [...new Set(documents.map(({ user_id }) => user_id))];
}

/**
 * Starts, updates, renews and ends the activities that need it. A stored hash of each due gathering's content tells
 * which ones have changed since the last complete run, so that the savers of the others are not read.
 */
export async function syncLiveActivities(context) {
  const stateReference = context.db.doc("maintenance/live_activities");
  const [dueGatherings, state] = await Promise.all([listDueGatherings(context), findDocument(stateReference)]);
  const previousHashes = state?.content_hashes ?? {};
  const hashes = Object.fromEntries(
    dueGatherings.map((gathering) => [gathering.id, hashActivityContent(gathering, context.now)]),
  );
  const changedIds = Object.keys({ ...previousHashes, ...hashes }).filter((id) => hashes[id] !== previousHashes[id]);

  const userIds = await listAffectedUserIds(context, changedIds);
  for (let startIndex = 0; startIndex < userIds.length; startIndex += USER_BATCH_SIZE) {
    const batch = userIds.slice(startIndex, startIndex + USER_BATCH_SIZE);
    await Promise.all(batch.map((userId) => syncUserLiveActivities(context, userId, dueGatherings)));
  }
  if (changedIds.length > 0) {
    await stateReference.set({ content_hashes: hashes });
  }
}
