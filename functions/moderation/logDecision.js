const DEFAULT_FIELDS = {
  case_id: null,
  review_index: null,
  target_type: null,
  label: "",
  reason: "",
  is_pending: false,
};

/**
 * Adds the caller's `action` about `subject_id` to the decision log, and returns the entry.
 * `is_pending` marks a decision that propagateDecision has yet to complete.
 */
export function logDecision({ db, userId, now }, writer, fields) {
  const reference = db.collection("moderation_decisions").doc();
  const decision = { ...DEFAULT_FIELDS, ...fields, moderator_id: userId, created_at: now };
  writer.create(reference, decision);
  return { id: reference.id, ...decision };
}
