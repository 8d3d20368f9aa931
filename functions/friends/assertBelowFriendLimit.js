import { MAX_FRIEND_COUNT } from "../domain/friends.js";
import { CommandError } from "../lib/CommandError.js";

/** The limit keeps the relations index well under Firestore's maximum document size. */
export function assertBelowFriendLimit(user) {
  if (user.friend_count >= MAX_FRIEND_COUNT) {
    throw new CommandError(
      "friend_limit_reached",
      `userId ${user.id} has reached MAX_FRIEND_COUNT ${MAX_FRIEND_COUNT}`,
    );
  }
}
