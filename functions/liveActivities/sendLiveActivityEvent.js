import { createPushTokenStore } from "../notifications/pushTokenStore.js";

// iOS has one token that starts activities, and one per activity that updates and ends it.
function getEventToken(device, event) {
  if (device.platform === "android") {
    return device.token;
  }
  return event === "start" ? device.activity_start_token : device.live_activity.update_token;
}

function buildNextActivity(device, { event, props, now }) {
  if (event === "end") {
    return null;
  }
  return event === "start"
    ? { id: null, update_token: null, started_at: now, props }
    : { ...device.live_activity, props };
}

/**
 * Sends `event` ("start", "update" or "end") to `device`, a `push_tokens` document, and stores the resulting activity.
 * Nothing is stored when the push fails.
 */
export async function sendLiveActivityEvent({ db, push, now }, device, event, props) {
  const token = getEventToken(device, event);
  if (token) {
    await push.sendLiveActivityEvent(device, token, { event, props, now });
  }
  // An activity whose update token never arrived is dropped too; the app ends it when it next runs.
  if (token || event === "end") {
    const activity = buildNextActivity(device, { event, props, now });
    await createPushTokenStore(db).updateToken(device, { live_activity: activity });
  }
}
