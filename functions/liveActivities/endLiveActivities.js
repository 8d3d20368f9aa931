import * as logger from "firebase-functions/logger";
import { parseSnapshot } from "../lib/documents.js";
import { mapMatches } from "../lib/queries.js";
import { requestLiveActivitySync } from "./requestLiveActivitySync.js";
import { sendLiveActivityEvent } from "./sendLiveActivityEvent.js";

const ENDING_EVENT_TYPES = ["gathering_cancelled", "gathering_hidden"];

async function endActivity(context, device) {
  await sendLiveActivityEvent(context, device, "end", device.live_activity.props).catch((error) =>
    logger.error(`ending the Live Activity of userId ${device.user_id} failed`, error),
  );
  // A gathering that is restored before the next maintenance run would look unchanged to it.
  await requestLiveActivitySync(context, device.user_id);
}

/** Ends the activities of a gathering that `event` cancels or hides, without waiting for the next maintenance run. */
export async function endLiveActivities(context, event) {
  if (!ENDING_EVENT_TYPES.includes(event.type)) {
    return;
  }
  const query = context.db.collection("push_tokens").where("live_activity.props.gatheringId", "==", event.gathering_id);
  await mapMatches(query, (snapshot) => endActivity(context, parseSnapshot(snapshot)));
}
