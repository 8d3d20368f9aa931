// What moderation holds about one user, for account deletion and the data export.
import { findDocument, parseSnapshot } from "../lib/documents.js";
import { updateMatches } from "../lib/queries.js";
import { updateMediaReferences } from "../media/references.js";
import { deleteCases } from "./cases.js";
import { getRequestReference } from "./certificationRequests.js";

async function deleteCertificationRequest(db, userId) {
  const reference = getRequestReference(db, userId);
  const request = await findDocument(reference);
  const batch = db.batch().delete(reference);
  updateMediaReferences(db, batch, { reference, previousUrls: [request?.proof_url] });
  await batch.commit();
}

function buildOwnReportsQuery(db, userId) {
  return db.collection("reports").where("reporter_id", "==", userId);
}

/**
 * Deletes the certification request of `userId` and the reports about them, and anonymises their own reports and the
 * decision log. It is idempotent. It releases media references, so call it before the user's media is deleted.
 */
export async function removeModerationData({ db }, userId) {
  const decisions = db.collection("moderation_decisions");
  await deleteCertificationRequest(db, userId);
  await updateMatches(buildOwnReportsQuery(db, userId), { reporter_id: null, details: "" });
  await updateMatches(decisions.where("moderator_id", "==", userId), { moderator_id: null });
  await updateMatches(decisions.where("subject_id", "==", userId), {
    subject_id: null,
    case_id: null,
    label: "",
    reason: "",
    is_pending: false,
  });
  await deleteCases(db, db.collection("moderation_cases").where("owner_id", "==", userId));
}

/** Returns the `certification_requests` and `reports` that `userId` made, without the copies of others' content. */
export async function listModerationData({ db }, userId) {
  const request = await findDocument(getRequestReference(db, userId));
  const reportsQuery = buildOwnReportsQuery(db, userId);
  const { docs: snapshots } = await reportsQuery
    .select("target_type", "target_id", "reason", "details", "status", "created_at")
    .get();
  return { certification_requests: request ? [request] : [], reports: snapshots.map(parseSnapshot) };
}
