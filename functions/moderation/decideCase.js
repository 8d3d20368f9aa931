import { CASE_TRANSITIONS } from "../domain/moderation.js";
import { CommandError } from "../lib/CommandError.js";
import { getVisibleDocument } from "../lib/documents.js";
import { getCaseReference } from "./cases.js";
import { getSubject } from "./permissions.js";
import { propagateDecision } from "./propagateDecision.js";
import { writeCaseDecision } from "./writeCaseDecision.js";

/** Hides or restores the target of a case, or dismisses its reports. A hidden user is a suspended account. */
export async function decideCase(context, { caseId, action, reason = "" }) {
  const { db } = context;
  const { fromStatuses, toStatus } = CASE_TRANSITIONS[action];

  const decision = await db.runTransaction(async (transaction) => {
    const moderationCase = await getVisibleDocument(getCaseReference(db, caseId), transaction);
    const { status, content } = moderationCase;
    await getSubject(context, moderationCase.owner_id, transaction);
    // A retry after a lost response, or the same decision by another moderator.
    if (status === toStatus) {
      return null;
    }
    if (!fromStatuses.includes(status)) {
      throw new CommandError("already_decided", `caseId ${caseId} in status ${status} does not allow action ${action}`);
    }
    return writeCaseDecision(context, transaction, moderationCase, { action, reason, content });
  });

  if (decision) {
    await propagateDecision(context, decision);
  }
}
