import { MAX_FRIEND_COUNT } from "../domain/friends.js";
import { assertAccountActive } from "../lib/accountState.js";
import { CommandError } from "../lib/CommandError.js";
import { assertDocumentVisible, findDocuments } from "../lib/documents.js";

// The limit keeps the relations index well under Firestore's maximum document size.
function assertBelowFriendLimit(user) {
  if (user.friend_count >= MAX_FRIEND_COUNT) {
    throw new CommandError(
      "friend_limit_reached",
      `userId ${user.id} has reached MAX_FRIEND_COUNT ${MAX_FRIEND_COUNT}`,
    );
  }
}

/** Refuses unless the caller and `otherUserId` are both active and can each have one more friend. */
export async function assertFriendshipAllowed({ db, userId }, otherUserId, transaction) {
  const otherReference = db.doc(`users/${otherUserId}`);
  const [user, otherUser] = await findDocuments(transaction, [db.doc(`users/${userId}`), otherReference]);
  assertAccountActive(user);
  assertDocumentVisible(otherUser, otherReference.path);
  assertBelowFriendLimit(user);
  assertBelowFriendLimit(otherUser);
}
