// `moderation_cases/{id}` groups the reports about one target. Each decision increments its `review_index`, which
// separates the reports that the decision resolves from those that reopen the case later.
import { createHash } from "node:crypto";
import { findDocument } from "../lib/documents.js";
import { mapMatches } from "../lib/queries.js";
import { updateContentReferences } from "./contentCopy.js";

/** `ownerId` is part of the id because clients choose document ids: another user can reuse a deleted `targetPath`. */
export function buildCaseId(ownerId, targetPath) {
  return createHash("sha256").update(`${ownerId}:${targetPath}`).digest("hex");
}

export function getCaseReference(db, caseId) {
  return db.doc(`moderation_cases/${caseId}`);
}

export function buildReportsQuery(db, caseId, reviewIndex) {
  return db.collection("reports").where("case_id", "==", caseId).where("review_index", "==", reviewIndex);
}

/** Returns the stored case of a target or, if there is none, an initial one with neither `status` nor `content`. */
export async function readOrInitializeCase(db, transaction, { targetType, reference, ownerId }) {
  const id = buildCaseId(ownerId, reference.path);
  const initialCase = {
    id,
    target_type: targetType,
    target_id: reference.id,
    target_path: reference.path,
    owner_id: ownerId,
    review_index: 0,
    reason_counts: {},
    decision_reason: "",
  };
  return { ...initialCase, ...(await findDocument(getCaseReference(db, id), transaction)) };
}

export function writeCase({ db, now }, transaction, previousCase, changes) {
  const { id, ...fields } = { ...previousCase, ...changes, updated_at: now };
  const reference = getCaseReference(db, id);
  transaction.set(reference, fields);
  updateContentReferences(db, transaction, {
    reference,
    previousContent: previousCase.content,
    nextContent: fields.content,
  });
}

async function deleteWithContent(db, snapshot) {
  const batch = db.batch().delete(snapshot.ref);
  updateContentReferences(db, batch, { reference: snapshot.ref, previousContent: snapshot.get("content") });
  await batch.commit();
}

async function deleteCase(db, caseSnapshot) {
  await mapMatches(db.collection("reports").where("case_id", "==", caseSnapshot.id), (snapshot) =>
    deleteWithContent(db, snapshot),
  );
  await deleteWithContent(db, caseSnapshot);
}

/** Deletes the cases of `query` with their reports, and releases their media. */
export async function deleteCases(db, query) {
  await mapMatches(query, (snapshot) => deleteCase(db, snapshot));
}
