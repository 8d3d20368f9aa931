// Identifiers on which the build config, the app and the server must agree.
import { APP_SCHEME } from "./appLinks.js";

export const IOS_WIDGET_NAME = "NextGathering";
export const ANDROID_WIDGET_NAMES = { small: "NextGatheringSmall", medium: "NextGatheringMedium" };

/** Names the layout on iOS. On Android, it is the tag and the channel id of the ongoing notification. */
export const LIVE_ACTIVITY_NAME = "GatheringCountdown";

export function buildAppUrl(path) {
  return `${APP_SCHEME}://${path}`;
}
