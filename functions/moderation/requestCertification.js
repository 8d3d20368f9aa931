import { getCertificationState } from "../domain/moderation.js";
import { CommandError } from "../lib/CommandError.js";
import { findDocument } from "../lib/documents.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { getRequestReference } from "./certificationRequests.js";

const REASONS_BY_STATE = {
  certified: "already_certified",
  pending: "request_already_pending",
  cooldown: "certification_too_soon",
};

export async function requestCertification(context, { requestId, reason, proofUrl }) {
  const { db, userId, user, now } = context;
  const reference = getRequestReference(db, userId);

  await db.runTransaction(async (transaction) => {
    const previousRequest = await findDocument(reference, transaction);
    const state = getCertificationState(user, previousRequest, now);
    // A retry after a lost response replaces the request, since the user may have edited the draft in between.
    const isRetry = state === "pending" && previousRequest.request_id === requestId;
    if (state !== "eligible" && !isRetry) {
      throw new CommandError(REASONS_BY_STATE[state], `userId ${userId} is in certification state ${state}`);
    }
    await getOwnMedia(context, transaction, { kind: "certification_proof", urls: [proofUrl] });

    transaction.set(reference, {
      request_id: requestId,
      user_id: userId,
      reason,
      proof_url: proofUrl,
      status: "pending",
      moderator_note: null,
      created_at: now,
      decided_at: null,
    });
    updateMediaReferences(db, transaction, {
      reference,
      previousUrls: [previousRequest?.proof_url],
      nextUrls: [proofUrl],
    });
  });
}
