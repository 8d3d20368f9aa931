import { CommandError } from "../lib/CommandError.js";
import { assertFriendshipAllowed } from "./assertFriendshipAllowed.js";
import { changeFriendship, isRequestFrom } from "./changeFriendship.js";

export function acceptFriendRequest(context, { otherUserId }) {
  return changeFriendship(context, otherUserId, async (friendship, transaction) => {
    if (friendship?.status === "accepted") {
      return friendship;
    }
    if (!isRequestFrom(friendship, otherUserId)) {
      throw new CommandError(
        "friend_request_missing",
        `otherUserId ${otherUserId} has no pending request to userId ${context.userId}`,
      );
    }
    await assertFriendshipAllowed(context, otherUserId, transaction);
    return { ...friendship, status: "accepted", answered_at: context.now };
  });
}
