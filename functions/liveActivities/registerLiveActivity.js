import { DEFAULT_LANGUAGE } from "../domain/languages.js";
import { buildLiveActivityProps } from "../domain/liveActivities.js";
import { findDocument, getVisibleDocument } from "../lib/documents.js";
import { createPushTokenStore } from "../notifications/pushTokenStore.js";

async function buildStoredActivity({ db, userId, now }, { id, gatheringId, updateToken }, previousActivity) {
  const [gathering, settings] = await Promise.all([
    getVisibleDocument(db.doc(`gatherings/${gatheringId}`)),
    findDocument(db.doc(`users/${userId}/private/settings`)),
  ]);
  // An activity started by a push has a null id until the phone reports it.
  const isSameActivity = [null, id].includes(previousActivity?.id);
  return {
    id,
    update_token: updateToken,
    started_at: isSameActivity ? previousActivity.started_at : now,
    props: buildLiveActivityProps(gathering, { language: settings?.language ?? DEFAULT_LANGUAGE, now }),
  };
}

/** Records the `activity` that a phone shows, or null. Does nothing unless the caller owns `deviceToken`. */
export async function registerLiveActivity(context, { deviceToken, startToken, activity }) {
  const tokenStore = createPushTokenStore(context.db);
  const device = await tokenStore.findOwnToken({ user_id: context.userId, token: deviceToken });
  if (device) {
    // The phone may have acted on an outdated copy of the gathering, which maintenance then corrects.
    const hasGatheringChanged = activity?.gatheringId !== device.live_activity?.props.gatheringId;
    await tokenStore.updateToken(device, {
      ...(hasGatheringChanged && { is_activity_sync_pending: true }),
      activity_start_token: startToken,
      live_activity: activity && (await buildStoredActivity(context, activity, device.live_activity)),
    });
  }
}
