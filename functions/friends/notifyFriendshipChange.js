import { removeNotification } from "../notifications/removeNotification.js";
import { sendNotification } from "../notifications/sendNotification.js";

// Returns the notification that announces the status of `friendship`, or null: nobody is told of a refusal.
function describeNotification(friendship) {
  if (friendship?.status === "pending") {
    return {
      recipientId: friendship.addressee_id,
      id: `friend_request_${friendship.requester_id}`,
      type: "friend_request",
      path: "friends?tab=requests",
    };
  }
  if (friendship?.status === "accepted") {
    return {
      recipientId: friendship.requester_id,
      id: `friend_accepted_${friendship.addressee_id}`,
      type: "friend_accepted",
      path: `users/${friendship.addressee_id}`,
    };
  }
  return null;
}

function sendCallerNotification(context, { recipientId, ...notification }) {
  const params = { actor_id: context.userId, actor_name: context.user.display_name };
  return sendNotification(context, recipientId, { ...notification, params });
}

/** Removes the notification of the `previous` friendship and sends that of the `next` one. */
export async function notifyFriendshipChange(context, { previous, next }) {
  const previousNotification = describeNotification(previous);
  const nextNotification = describeNotification(next);
  await Promise.all([
    previousNotification && removeNotification(context, previousNotification.recipientId, previousNotification.id),
    nextNotification && sendCallerNotification(context, nextNotification),
  ]);
}
