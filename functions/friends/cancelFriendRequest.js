import { changeFriendship, isRequestFrom } from "./changeFriendship.js";

export function cancelFriendRequest(context, { otherUserId }) {
  return changeFriendship(context, otherUserId, (friendship) =>
    isRequestFrom(friendship, context.userId) ? null : friendship,
  );
}
