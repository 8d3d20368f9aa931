import { DECLINED_REQUEST_COOLDOWN_MS } from "../domain/friends.js";
import { CommandError } from "../lib/CommandError.js";
import { assertFriendshipAllowed } from "./assertFriendshipAllowed.js";
import { changeFriendship, isRequestFrom } from "./changeFriendship.js";
import { assertNotBlocked } from "./relations.js";

// The user who declined may send a request of their own at once.
function assertCooldownElapsed({ userId, now }, { requester_id, answered_at }) {
  if (requester_id === userId && now - answered_at < DECLINED_REQUEST_COOLDOWN_MS) {
    throw new CommandError(
      "friend_request_too_soon",
      `answered_at ${answered_at.toISOString()} is within DECLINED_REQUEST_COOLDOWN_MS ${DECLINED_REQUEST_COOLDOWN_MS}`,
    );
  }
}

/** Asks `otherUserId` to be friends, or accepts their request if they asked first. Repeating it changes nothing. */
export async function sendFriendRequest(context, { otherUserId }) {
  const { userId, now } = context;

  await changeFriendship(context, otherUserId, async (friendship, transaction) => {
    if (friendship?.status === "accepted" || isRequestFrom(friendship, userId)) {
      return friendship;
    }
    await Promise.all([
      assertFriendshipAllowed(context, otherUserId, transaction),
      assertNotBlocked(context, otherUserId, transaction),
    ]);
    if (isRequestFrom(friendship, otherUserId)) {
      return { ...friendship, status: "accepted", answered_at: now };
    }
    if (friendship?.status === "declined") {
      assertCooldownElapsed(context, friendship);
    }
    return { requester_id: userId, addressee_id: otherUserId, status: "pending", created_at: now, answered_at: null };
  });
}
