import { CommandError } from "../lib/CommandError.js";
import { assertBelowFriendLimit } from "./assertBelowFriendLimit.js";
import { changeFriendship, isRequestFrom } from "./changeFriendship.js";

export function acceptFriendRequest(context, { otherUserId }) {
  return changeFriendship(context, otherUserId, (friendship) => {
    if (friendship?.status === "accepted") {
      return friendship;
    }
    if (!isRequestFrom(friendship, otherUserId)) {
      throw new CommandError(
        "friend_request_missing",
        `otherUserId ${otherUserId} has no pending request to userId ${context.userId}`,
      );
    }
    assertBelowFriendLimit(context.user);
    return { ...friendship, status: "accepted", answered_at: context.now };
  });
}
