import { CommandError } from "../lib/CommandError.js";
import { getVisibleDocument } from "../lib/documents.js";
import { deleteRemovedMedia } from "../media/deleteMedia.js";
import { updateMediaReferences } from "../media/references.js";
import { sendNotification } from "../notifications/sendNotification.js";
import { getRequestReference } from "./certificationRequests.js";
import { logDecision } from "./logDecision.js";
import { getSubject } from "./permissions.js";

const ACTIONS_BY_STATUS = { approved: "approve_certification", refused: "refuse_certification" };

/** Approves or refuses a pending request, and deletes its proof. */
export async function decideCertification(context, { applicantId, status, reason = "" }) {
  const { db, now } = context;
  const reference = getRequestReference(db, applicantId);

  const result = await db.runTransaction(async (transaction) => {
    await getSubject(context, applicantId, transaction);
    const request = await getVisibleDocument(reference, transaction);
    // A retry after a lost response, or the same decision by another moderator.
    if (request.status === status) {
      return null;
    }
    if (request.status !== "pending") {
      throw new CommandError("already_decided", `request of applicantId ${applicantId} has status ${request.status}`);
    }
    const previousUrls = [request.proof_url];

    transaction.update(reference, { status, moderator_note: reason || null, proof_url: null, decided_at: now });
    transaction.update(db.doc(`users/${applicantId}`), { certified: status === "approved" });
    updateMediaReferences(db, transaction, { reference, previousUrls });
    const action = ACTIONS_BY_STATUS[status];
    return { previousUrls, decision: logDecision(context, transaction, { action, subject_id: applicantId, reason }) };
  });

  if (result) {
    await deleteRemovedMedia(context, { previousUrls: result.previousUrls });
    await sendNotification(context, applicantId, {
      id: result.decision.id,
      type: `certification_${status}`,
      params: { reason },
      path: "certification",
    });
  }
}
