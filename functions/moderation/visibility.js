// A document's `hiding_case_ids` lists the cases that hide it: its own, its vehicle's or its author's. It is hidden
// for as long as one remains, so restoring one case never reveals what another hides.
import { findDocument, iteratePages, parseSnapshot } from "../lib/documents.js";
import { mapMatches } from "../lib/queries.js";
import { syncMediaVisibility } from "../media/visibility.js";
import { getCaseReference } from "./cases.js";
import { copyContent, listMediaUrls } from "./contentCopy.js";
import { TARGET_TYPES } from "./targetTypes.js";

/** Returns null when the document is deleted, also if a user other than the owner of the case has reused its id. */
export async function findCaseDocument(moderationCase, { targetType, reference }, transaction) {
  const document = await findDocument(reference, transaction);
  return document?.[TARGET_TYPES[targetType].ownerField] === moderationCase.owner_id ? document : null;
}

/** Applies the status of `moderationCase` to one document. Call it between the reads and the writes of `transaction`. */
export async function updateVisibility(context, transaction, moderationCase, { targetType, reference }) {
  const target = await findCaseDocument(moderationCase, { targetType, reference }, transaction);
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

function listDependents(db, { target_type, target_id }) {
  return TARGET_TYPES[target_type].listDependents?.(db, target_id) ?? [];
}

/** Applies the status of a case to the documents that are hidden with its target. Repeating it changes nothing. */
export async function updateDependents(context, moderationCase) {
  const { id: caseId } = moderationCase;
  for (const { targetType, query, concurrency = 1 } of listDependents(context.db, moderationCase)) {
    for await (const snapshots of iteratePages(query, concurrency)) {
      await Promise.all(snapshots.map(({ ref }) => updateDependent(context, caseId, { targetType, reference: ref })));
    }
  }
}

/** Hides or restores the media of the target of a case and of its dependents. Call it after updateDependents. */
export async function updateCaseMedia(context, moderationCase) {
  const { db } = context;
  const target = await findDocument(db.doc(moderationCase.target_path));
  const contents = [moderationCase.content, ...(target ? [copyContent(moderationCase.target_type, target)] : [])];
  for (const { targetType, query } of listDependents(db, moderationCase)) {
    contents.push(...(await mapMatches(query, (snapshot) => copyContent(targetType, parseSnapshot(snapshot)))));
  }
  await syncMediaVisibility(context, contents.flatMap(listMediaUrls));
}
