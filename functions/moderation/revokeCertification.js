import { sendNotification } from "../notifications/sendNotification.js";
import { getRequestReference } from "./certificationRequests.js";
import { logDecision } from "./logDecision.js";
import { getSubject } from "./permissions.js";

/** Removes the badge of `otherUserId`. Their request becomes a refused one, which starts the cooldown. */
export async function revokeCertification(context, { otherUserId, reason }) {
  const { db, now } = context;

  const decision = await db.runTransaction(async (transaction) => {
    const user = await getSubject(context, otherUserId, transaction);
    if (!user.certified) {
      return null;
    }
    transaction.update(db.doc(`users/${otherUserId}`), { certified: false });
    transaction.set(
      getRequestReference(db, otherUserId),
      { user_id: otherUserId, status: "refused", moderator_note: reason, decided_at: now },
      { merge: true },
    );
    return logDecision(context, transaction, { action: "revoke_certification", subject_id: otherUserId, reason });
  });

  if (decision) {
    await sendNotification(context, otherUserId, {
      id: decision.id,
      type: "certification_revoked",
      params: { reason },
      path: "certification",
    });
  }
}
