// A decision is `{ kind, commandName, input, invalidatedKeys }`: the key of its texts and appearance, the command that
// applies it, and the keys of the queries whose results it changes.
const CASES_KEY = ["moderation_cases"];
const USER_DECISION_KINDS = { hide: "suspend", restore: "lift_suspension" };
const CONTENT_KEYS_BY_TARGET_TYPE = {
  gathering: [["gatherings"], ["map_regions"]],
  story: [["stories"]],
  vehicle: [["vehicles"], ["listings"]],
  listing: [["vehicles"], ["listings"]],
  message: [],
  user: [["users", "popular"], ["gatherings"], ["map_regions"], ["stories"], ["vehicles"], ["listings"]],
};

function getProfileKey(userId) {
  return ["users", "document", userId];
}

/** Returns the `kind` of a decision: its `action`, except that hiding a user is a suspension. */
export function getDecisionKind(action, targetType) {
  return (targetType === "user" && USER_DECISION_KINDS[action]) || action;
}

/** `action` is a key of CASE_TRANSITIONS. */
export function buildCaseDecision({ id: caseId, target_type: targetType, owner_id: ownerId }, action) {
  const contentKeys = action === "dismiss" ? [] : [getProfileKey(ownerId), ...CONTENT_KEYS_BY_TARGET_TYPE[targetType]];
  return {
    kind: getDecisionKind(action, targetType),
    commandName: "decideCase",
    input: { caseId, action },
    invalidatedKeys: [CASES_KEY, ...contentKeys],
  };
}

export function buildSuspension(otherUserId) {
  return {
    kind: "suspend",
    commandName: "suspendUser",
    input: { otherUserId },
    invalidatedKeys: [CASES_KEY, getProfileKey(otherUserId), ...CONTENT_KEYS_BY_TARGET_TYPE.user],
  };
}

/** `status` is "approved" or "refused". */
export function buildCertificationDecision(applicantId, status) {
  return {
    kind: status === "approved" ? "approve_certification" : "refuse_certification",
    commandName: "decideCertification",
    input: { applicantId, status },
    invalidatedKeys: [["certification_requests", "list"], getProfileKey(applicantId)],
  };
}

export function buildCertificationRevocation(otherUserId) {
  return {
    kind: "revoke_certification",
    commandName: "revokeCertification",
    input: { otherUserId },
    invalidatedKeys: [getProfileKey(otherUserId)],
  };
}

export function buildRoleChange(otherUserId, role) {
  return {
    kind: role === "moderator" ? "grant_role" : "revoke_role",
    commandName: "setRole",
    input: { otherUserId, role },
    invalidatedKeys: [getProfileKey(otherUserId)],
  };
}
