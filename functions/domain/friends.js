import { DAY_MS } from "./durations.js";

export const MAX_FRIEND_COUNT = 5000;
export const DECLINED_REQUEST_COOLDOWN_MS = 7 * DAY_MS;

/**
 * The initial `users/{id}/indexes/relations`. Each field lists user ids, oldest first. `blocked_user_ids` holds
 * those whom the owner blocked; `excluded_user_ids` adds those who blocked the owner.
 */
export const EMPTY_RELATIONS = {
  friend_ids: [],
  incoming_request_ids: [],
  outgoing_request_ids: [],
  blocked_user_ids: [],
  excluded_user_ids: [],
};
