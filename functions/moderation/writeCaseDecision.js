import { CASE_TRANSITIONS } from "../domain/moderation.js";
import { writeCase } from "./cases.js";
import { logDecision } from "./logDecision.js";
import { updateVisibility } from "./visibility.js";

/**
 * Applies `action` to a case and its target, and returns the logged decision, to pass to propagateDecision after the
 * commit. Call it between the reads and the writes of `transaction`.
 */
export async function writeCaseDecision(context, transaction, moderationCase, { action, reason, content }) {
  const { id, target_type: targetType, target_path: targetPath, review_index: reviewIndex } = moderationCase;
  const changes = {
    status: CASE_TRANSITIONS[action].toStatus,
    decision_reason: reason,
    review_index: reviewIndex + 1,
    content,
  };
  const reference = context.db.doc(targetPath);

  await updateVisibility(context, transaction, { ...moderationCase, ...changes }, { targetType, reference });
  writeCase(context, transaction, moderationCase, changes);
  return logDecision(context, transaction, {
    action,
    subject_id: moderationCase.owner_id,
    case_id: id,
    review_index: reviewIndex,
    target_type: targetType,
    label: content.title,
    reason,
    is_pending: true,
  });
}
