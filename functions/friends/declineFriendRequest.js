import { changeFriendship, isRequestFrom } from "./changeFriendship.js";

export function declineFriendRequest(context, { otherUserId }) {
  return changeFriendship(context, otherUserId, (friendship) =>
    isRequestFrom(friendship, otherUserId)
      ? { ...friendship, status: "declined", answered_at: context.now }
      : friendship,
  );
}
