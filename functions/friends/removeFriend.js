import { changeFriendship } from "./changeFriendship.js";

export function removeFriend(context, { otherUserId }) {
  return changeFriendship(context, otherUserId, (friendship) =>
    friendship?.status === "accepted" ? null : friendship,
  );
}
