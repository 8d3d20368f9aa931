import { HOUR_MS } from "../domain/durations.js";
import { otherUserSchema as schema } from "../domain/schemas/friends.js";
import { acceptFriendRequest } from "./acceptFriendRequest.js";
import { blockUser } from "./blockUser.js";
import { cancelFriendRequest } from "./cancelFriendRequest.js";
import { declineFriendRequest } from "./declineFriendRequest.js";
import { removeFriend } from "./removeFriend.js";
import { sendFriendRequest } from "./sendFriendRequest.js";
import { unblockUser } from "./unblockUser.js";

const rateLimit = { maxCallCount: 300, windowMs: HOUR_MS };

export const friendCommands = {
  sendFriendRequest: { handler: sendFriendRequest, schema, rateLimit: { maxCallCount: 50, windowMs: HOUR_MS } },
  cancelFriendRequest: { handler: cancelFriendRequest, schema, rateLimit },
  acceptFriendRequest: { handler: acceptFriendRequest, schema, rateLimit },
  declineFriendRequest: { handler: declineFriendRequest, schema, rateLimit },
  removeFriend: { handler: removeFriend, schema, rateLimit },
  blockUser: { handler: blockUser, schema, rateLimit },
  unblockUser: { handler: unblockUser, schema, rateLimit },
};
