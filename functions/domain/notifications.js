import { DAY_MS } from "./durations.js";

export const NOTIFICATION_RETENTION_MS = 60 * DAY_MS;
export const PUSH_TIME_TO_LIVE_MS = DAY_MS;

/** The category of each notification type. A category is one Android channel and, "account" aside, one switch. */
export const CATEGORIES_BY_TYPE = {
  gathering_cancelled: "gathering_changes",
  gathering_postponed: "gathering_changes",
  gathering_moved: "gathering_changes",
  gathering_hidden: "gathering_changes",
  gathering_restored: "gathering_changes",
  gathering_announcement: "announcements",
  gathering_reminder: "reminders",
  message: "messages",
  friend_request: "friends",
  friend_accepted: "friends",
  gathering_like: "likes",
  vehicle_like: "likes",
  story_like: "likes",
  certification_approved: "account",
  certification_refused: "account",
  certification_revoked: "account",
  content_hidden: "account",
  content_restored: "account",
  report_resolved: "account",
};

export const NOTIFICATION_CATEGORIES = [...new Set(Object.values(CATEGORIES_BY_TYPE))];

/** `preferences` is the document `users/{userId}/private/push_preferences`, or null. A category is on by default. */
export function isPushEnabled(preferences, category) {
  return preferences?.[category] !== false;
}
