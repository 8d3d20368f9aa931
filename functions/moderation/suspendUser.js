import { readOrInitializeCase } from "./cases.js";
import { copyContent } from "./contentCopy.js";
import { getSubject } from "./permissions.js";
import { propagateDecision } from "./propagateDecision.js";
import { writeCaseDecision } from "./writeCaseDecision.js";

/** Suspends an account whether or not its profile was reported. Restoring the profile's case lifts the suspension. */
export async function suspendUser(context, { otherUserId, reason }) {
  const { db } = context;

  const decision = await db.runTransaction(async (transaction) => {
    const user = await getSubject(context, otherUserId, transaction);
    if (user.is_suspended) {
      return null;
    }
    const moderationCase = await readOrInitializeCase(db, transaction, {
      targetType: "user",
      reference: db.doc(`users/${otherUserId}`),
      ownerId: otherUserId,
    });
    const content = moderationCase.status === "open" ? moderationCase.content : copyContent("user", user);
    return writeCaseDecision(context, transaction, moderationCase, { action: "hide", reason, content });
  });

  if (decision) {
    await propagateDecision(context, decision);
  }
}
