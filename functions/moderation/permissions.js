import { hasModeratorRole } from "../domain/moderation.js";
import { CommandError } from "../lib/CommandError.js";
import { findDocument } from "../lib/documents.js";

/** The claim outlives a revocation until the ID token expires, so the profile's role must agree with it. */
export function assertModerator({ userId, user, token }) {
  if (!hasModeratorRole(token) || !hasModeratorRole(user)) {
    throw new CommandError("forbidden", `userId ${userId} has role claim ${token.role} and profile role ${user.role}`);
  }
}

/** Returns the profile of the user whom a decision is about. Refuses the caller's own and a deleted one. */
export async function getSubject({ db, userId }, subjectId, transaction) {
  if (subjectId === userId) {
    throw new CommandError("own_case", `subjectId ${subjectId} is the caller`);
  }
  const subject = await findDocument(db.doc(`users/${subjectId}`), transaction);
  if (!subject || subject.deleted_at) {
    throw new CommandError("not_found", `subjectId ${subjectId} has no profile or is deleted`);
  }
  return subject;
}
