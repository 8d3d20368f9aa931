import { logDecision } from "./logDecision.js";
import { getSubject } from "./permissions.js";

const ACTIONS_BY_ROLE = { moderator: "grant_role", user: "revoke_role" };

/** Sets the `role` claim of an account and its copy on the profile. `context.userId` is null for the operator. */
export async function setRole(context, { otherUserId, role }) {
  const { db, auth } = context;

  await db.runTransaction(async (transaction) => {
    const user = await getSubject(context, otherUserId, transaction);
    // The claim is set before the commit, because the app refreshes its ID token as soon as the profile changes.
    await auth.setCustomUserClaims(otherUserId, { role });
    if (user.role !== role) {
      transaction.update(db.doc(`users/${otherUserId}`), { role });
      logDecision(context, transaction, { action: ACTIONS_BY_ROLE[role], subject_id: otherUserId });
    }
  });
}
