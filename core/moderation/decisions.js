// A decision is `{ kind, subjectId, commandName, input, invalidatedKeys }`: the key of its texts and appearance, the
// user whom it is about, the command that applies it, and the queries that it changes besides that user's profile.
import { MAP_REGIONS_KEY } from "@core/gatherings/cache";

const CASES_KEY = ["moderation_cases"];
const USER_DECISION_KINDS = { hide: "suspend", restore: "lift_suspension" };
const CONTENT_KEYS_BY_TARGET_TYPE = {
  gathering: [["gatherings"], MAP_REGIONS_KEY],
  story: [["stories"]],
  vehicle: [["vehicles"], ["listings"]],
  listing: [["vehicles"], ["listings"]],
  message: [],
  user: [["users", "popular"], ["gatherings"], MAP_REGIONS_KEY, ["stories"], ["vehicles"], ["listings"]],
};

/** Returns the `kind` of a decision: its `action`, except that hiding a user is a suspension. */
export function getDecisionKind(action, targetType) {
  return (targetType === "user" && USER_DECISION_KINDS[action]) || action;
}

/** `action` is a key of CASE_TRANSITIONS. */
export function buildCaseDecision({ id: caseId, target_type: targetType, owner_id: ownerId }, action) {
  return {
    kind: getDecisionKind(action, targetType),
    subjectId: ownerId,
    commandName: "decideCase",
    input: { caseId, action },
    invalidatedKeys: [CASES_KEY, ...(action === "dismiss" ? [] : CONTENT_KEYS_BY_TARGET_TYPE[targetType])],
  };
}

export function buildSuspension(otherUserId) {
  return {
    kind: "suspend",
    subjectId: otherUserId,
    commandName: "suspendUser",
    input: { otherUserId },
    invalidatedKeys: [CASES_KEY, ...CONTENT_KEYS_BY_TARGET_TYPE.user],
  };
}

/** `status` is "approved" or "refused". */
export function buildCertificationDecision(applicantId, status) {
  return {
    kind: status === "approved" ? "approve_certification" : "refuse_certification",
    subjectId: applicantId,
    commandName: "decideCertification",
    input: { applicantId, status },
    invalidatedKeys: [["certification_requests", "list"]],
  };
}

export function buildCertificationRevocation(otherUserId) {
  return {
    kind: "revoke_certification",
    subjectId: otherUserId,
    commandName: "revokeCertification",
    input: { otherUserId },
    invalidatedKeys: [],
  };
}

export function buildRoleChange(otherUserId, role) {
  return {
    kind: role === "moderator" ? "grant_role" : "revoke_role",
    subjectId: otherUserId,
    commandName: "setRole",
    input: { otherUserId, role },
    invalidatedKeys: [],
  };
}
