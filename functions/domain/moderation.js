import { DAY_MS } from "./durations.js";

export const ROLES = ["user", "moderator"];
export const REPORT_REASONS = [
  "scam",
  "illegal_racing",
  "harassment",
  "inappropriate",
  "privacy",
  "impersonation",
  "spam",
  "other",
];
export const MAX_REPORT_DETAILS_LENGTH = 500;
export const MAX_CERTIFICATION_REASON_LENGTH = 500;
export const MAX_DECISION_REASON_LENGTH = 300;
export const CLOSED_CASE_RETENTION_MS = 90 * DAY_MS;
const CERTIFICATION_COOLDOWN_MS = 30 * DAY_MS;

/** For each action of a moderator: the statuses of a case that allow it, and the case's resulting status. */
export const CASE_TRANSITIONS = {
  hide: { fromStatuses: ["open", "dismissed", "restored"], toStatus: "hidden" },
  dismiss: { fromStatuses: ["open"], toStatus: "dismissed" },
  restore: { fromStatuses: ["hidden"], toStatus: "restored" },
};

/** `holder` is a profile or the claims of an ID token. */
export function hasModeratorRole(holder) {
  return holder.role === "moderator";
}

/** Returns the epoch milliseconds from which a refused `request` can be followed by another. */
export function getCooldownEnd(request) {
  return Number(request.decided_at) + CERTIFICATION_COOLDOWN_MS;
}

/** Returns "certified", "pending", "cooldown" or "eligible". `request` is the user's latest, or null. */
export function getCertificationState(user, request, now) {
  if (user.certified || request?.status === "approved") {
    return "certified";
  }
  if (request?.status === "pending") {
    return "pending";
  }
  return request && now < getCooldownEnd(request) ? "cooldown" : "eligible";
}
