import { MINUTE_MS } from "../domain/durations.js";
import { emptySchema } from "../domain/schemas/common.js";
import { registerLiveActivitySchema } from "../domain/schemas/liveActivities.js";
import { registerPushTokenSchema, unregisterPushTokenSchema } from "../domain/schemas/notifications.js";
import { registerLiveActivity } from "../liveActivities/registerLiveActivity.js";
import { markNotificationsRead } from "./markNotificationsRead.js";
import { registerPushToken } from "./registerPushToken.js";
import { unregisterPushToken } from "./unregisterPushToken.js";

// A suspended account still receives the moderators' decisions, and can sign out.
const options = {
  rateLimit: { maxCallCount: 60, windowMs: MINUTE_MS },
  allowedAccountStates: ["active", "account_suspended"],
};

export const notificationCommands = {
  markNotificationsRead: { handler: markNotificationsRead, schema: emptySchema, ...options },
  registerLiveActivity: { handler: registerLiveActivity, schema: registerLiveActivitySchema, ...options },
  registerPushToken: { handler: registerPushToken, schema: registerPushTokenSchema, ...options },
  unregisterPushToken: { handler: unregisterPushToken, schema: unregisterPushTokenSchema, ...options },
};
