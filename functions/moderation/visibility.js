// A document's `hiding_case_ids` lists the cases that hide it: its own, its vehicle's or its author's. It is hidden
// for as long as one remains, so restoring one case never reveals what another hides.
import { findDocument, iteratePages } from "../lib/documents.js";
import { getCaseReference } from "./cases.js";
import { TARGET_TYPES } from "./targetTypes.js";

/** Applies the status of `moderationCase` to one document. Call it between the reads and the writes of `transaction`. */
export async function updateVisibility(context, transaction, moderationCase, { targetType, reference }) {
  const target = await findDocument(reference, transaction);
  const previousCaseIds = target?.hiding_case_ids ?? [];
  const isCaseHidden = moderationCase.status === "hidden";
  if (!target || previousCaseIds.includes(moderationCase.id) === isCaseHidden) {
    return;
  }
  const caseIds = isCaseHidden
    ? [...previousCaseIds, moderationCase.id]
    : previousCaseIds.filter((caseId) => caseId !== moderationCase.id);
  const fields = { hiding_case_ids: caseIds, is_hidden: caseIds.length > 0 };

  if (fields.is_hidden !== target.is_hidden) {
    const options = { reference, reason: moderationCase.decision_reason };
    await TARGET_TYPES[targetType].syncVisibility(context, transaction, { ...target, ...fields }, options);
  }
  transaction.update(reference, fields);
}

// The case is read again for each document, so that opposite decisions in quick succession converge on the last one.
function updateDependent(context, caseId, dependent) {
  return context.db.runTransaction(async (transaction) => {
    const moderationCase = await findDocument(getCaseReference(context.db, caseId), transaction);
    await updateVisibility(context, transaction, moderationCase, dependent);
  });
}

/** Applies the status of a case to the documents that are hidden with its target. Repeating it changes nothing. */
export async function updateDependents(context, { id: caseId, target_type, target_id }) {
  const dependents = TARGET_TYPES[target_type].listDependents?.(context.db, target_id) ?? [];
  for (const { targetType, query, concurrency = 1 } of dependents) {
    for await (const snapshots of iteratePages(query, concurrency)) {
      await Promise.all(snapshots.map(({ ref }) => updateDependent(context, caseId, { targetType, reference: ref })));
    }
  }
}
