import { isDeepStrictEqual } from "node:util";
import * as logger from "firebase-functions/logger";
import { DEFAULT_LANGUAGE } from "../domain/languages.js";
import { buildLiveActivityProps, LIVE_ACTIVITY_RENEWAL_AGE_MS, selectLiveGathering } from "../domain/liveActivities.js";
import { isPushEnabled } from "../domain/notifications.js";
import { getRelationsReference } from "../friends/relations.js";
import { findDocuments } from "../lib/documents.js";
import { createPushTokenStore } from "../notifications/pushTokenStore.js";
import { sendLiveActivityEvent } from "./sendLiveActivityEvent.js";

// Android's notification has no time limit, and an update replaces it even after the user dismissed it.
function isRestartNeeded({ platform, live_activity: activity }, props, now) {
  const isExpiring = now - activity.started_at >= LIVE_ACTIVITY_RENEWAL_AGE_MS;
  return platform === "ios" && (isExpiring || activity.props.gatheringId !== props.gatheringId);
}

function listEvents(device, { props, isStartEnabled, now }) {
  const canStart = isStartEnabled && (device.platform === "android" || Boolean(device.activity_start_token));
  if (!device.live_activity) {
    return props && canStart ? ["start"] : [];
  }
  if (!props) {
    return ["end"];
  }
  if (canStart && isRestartNeeded(device, props, now)) {
    return ["end", "start"];
  }
  return isDeepStrictEqual(device.live_activity.props, props) ? [] : ["update"];
}

/** Resolves to whether every event was sent. */
async function sendEvents(context, device, { props, isStartEnabled }) {
  try {
    for (const event of listEvents(device, { props, isStartEnabled, now: context.now })) {
      await sendLiveActivityEvent(context, device, event, event === "end" ? device.live_activity.props : props);
    }
    return true;
  } catch (error) {
    logger.error(`Live Activity push to platform ${device.platform} of userId ${device.user_id} failed`, error);
    return false;
  }
}

async function syncDevice(context, device, options) {
  const isPending = !(await sendEvents(context, device, options));
  if (isPending !== Boolean(device.is_activity_sync_pending)) {
    await createPushTokenStore(context.db).updateToken(device, { is_activity_sync_pending: isPending });
  }
}

/**
 * Makes each phone of `userId` show the activity of one of the `dueGatherings` that the user saved, or none.
 * A phone whose push fails is marked for the next run.
 */
export async function syncUserLiveActivities(context, userId, dueGatherings) {
  const { db, now } = context;
  const devices = await createPushTokenStore(db).listTokens(userId);
  if (devices.length === 0) {
    return;
  }
  const [settings, preferences, reactions, relations] = await findDocuments(db, [
    db.doc(`users/${userId}/private/settings`),
    db.doc(`users/${userId}/private/push_preferences`),
    db.doc(`users/${userId}/indexes/reactions`),
    getRelationsReference(db, userId),
  ]);
  const savedGatherings = dueGatherings.filter(
    ({ id, organiser_id }) =>
      reactions?.saved_gathering_ids?.includes(id) && !relations?.excluded_user_ids?.includes(organiser_id),
  );
  const gathering = selectLiveGathering(savedGatherings, now);
  const props =
    gathering && buildLiveActivityProps(gathering, { language: settings?.language ?? DEFAULT_LANGUAGE, now });
  const isStartEnabled = isPushEnabled(preferences, "reminders");
  await Promise.all(devices.map((device) => syncDevice(context, device, { props, isStartEnabled })));
}
