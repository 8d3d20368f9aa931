// Who may access each collection. A user's id names their relation to "owner", whose documents these are.
const ALL = ["owner", "friend", "stranger", "blocked", "suspended", "moderator"];
const OWNER = ["owner"];
const FRIENDS = ["owner", "friend"];
const SUSPENDED = ["suspended"];
const MODERATOR = ["moderator"];

export const CALLER_IDS = [...ALL, null];

const VISIBLE = { is_hidden: false };
const HIDDEN = { is_hidden: true };
const OWNED = { user_id: "owner" };
const USER = { ...VISIBLE, role: "user", is_suspended: false, deleted_at: null };
const STORY = { ...VISIBLE, author_id: "owner", audience: "public", is_expired: false };

/**
 * A row is `[path, fields, { get, list, update }]`: the callers allowed each operation, by default none.
 * `list` queries the row's collection with `filters`, by default an equality on each of `fields`.
 */
export const ACCESS_TABLE = [
  ["users/owner", USER, { get: ALL, list: ALL }],
  ["users/owner/indexes/relations", { friend_ids: ["friend"], excluded_user_ids: ["blocked"] }, { get: OWNER }],
  ["users/owner/indexes/reactions", { liked_vehicle_ids: [] }, { get: OWNER }],
  ["users/owner/notifications/first", { is_read: false }, { get: OWNER, list: OWNER }],
  ["users/owner/private/consents", { crossings_enabled: true }, { get: OWNER }],
  ["users/owner/private/settings", { language: "fr" }, { get: OWNER, update: OWNER }],
  ["users/owner/private/push_preferences", { likes: false }, { get: OWNER, update: OWNER }],
  ["users/owner/private/discover", { swiped_ranges: "{}" }, { get: OWNER, update: OWNER }],
  ["users/owner/plate_hashes/visible", { plate_hash: "hash" }, {}],
  ["users/owner/rate_limits/createProfile", { call_count: 1 }, {}],

  [
    "users/suspended",
    { ...USER, ...HIDDEN, role: "moderator", is_suspended: true },
    { get: ["suspended", "moderator"] },
  ],
  ["users/suspended/private/suspension", { reason: "Arnaque" }, { get: SUSPENDED }],
  ["users/suspended/private/settings", { language: "fr" }, { get: SUSPENDED }],
  ["users/suspended/private/push_preferences", { likes: false }, { get: SUSPENDED }],
  ["users/suspended/private/discover", { swiped_ranges: "{}" }, { get: SUSPENDED }],

  ["gatherings/visible", { ...VISIBLE, organiser_id: "owner" }, { get: ALL, list: ALL }],
  ["gatherings/hidden", { ...HIDDEN, organiser_id: "owner" }, {}],
  ["gatherings/visible/attendees/owner", OWNED, { list: FRIENDS }],
  ["gatherings/visible/attendees/stranger", { user_id: "stranger" }, { list: OWNER }],
  ["gatherings/visible/likes/owner", OWNED, {}],
  ["gatherings/visible/saves/owner", OWNED, {}],
  ["gatherings/visible/events/first", { organiser_id: "owner" }, {}],
  ["map_regions/84", { pins: {} }, { get: ALL, list: ALL }],

  ["vehicles/visible", { ...VISIBLE, owner_id: "owner" }, { get: ALL, list: ALL }],
  ["vehicles/hidden", { ...HIDDEN, owner_id: "owner" }, {}],
  ["vehicles/visible/likes/friend", { user_id: "friend" }, {}],
  ["listings/active", { ...VISIBLE, seller_id: "owner", status: "active" }, { get: ALL, list: ALL }],
  ["listings/sold", { ...VISIBLE, seller_id: "owner", status: "sold" }, { get: ALL }],
  ["listings/hidden", { ...HIDDEN, seller_id: "owner", status: "active" }, {}],

  ["stories/public", STORY, { get: ALL, list: ALL }],
  ["stories/friends", { ...STORY, audience: "friends" }, { get: FRIENDS, list: FRIENDS }],
  ["stories/expired", { ...STORY, is_expired: true }, { get: OWNER, list: OWNER }],
  ["stories/hidden", { ...STORY, ...HIDDEN }, {}],
  ["stories/public/views/friend", { user_id: "friend" }, { list: OWNER }],
  ["stories/public/likes/friend", { user_id: "friend" }, { list: OWNER }],
  ["story_summaries/owner_public", { author_id: "owner", audience: "public" }, { list: ALL }],
  ["story_summaries/owner_friends", { author_id: "owner", audience: "friends" }, { list: FRIENDS }],

  [
    "conversations/friend~owner",
    { participant_ids: ["friend", "owner"] },
    { get: FRIENDS, list: OWNER, filters: [["participant_ids", "array-contains", "owner"]] },
  ],
  ["conversations/friend~owner/messages/visible", { ...VISIBLE, sender_id: "owner" }, { list: FRIENDS }],
  ["conversations/friend~owner/messages/hidden", { ...HIDDEN, sender_id: "owner" }, {}],

  ["certification_requests/owner", OWNED, { get: OWNER, list: MODERATOR }],
  ["moderation_cases/first", { owner_id: "owner" }, { list: MODERATOR }],
  ["moderation_cases/own", { owner_id: "moderator" }, {}],
  ["moderation_decisions/first", { subject_id: "owner" }, { list: MODERATOR }],
  ["reports/first", { reporter_id: "owner" }, {}],

  ["account_deletions/owner", { is_purged: false }, {}],
  ["crossings/friend_owner_2027-04-08", { user_ids: FRIENDS }, { filters: [["user_ids", "array-contains", "owner"]] }],
  ["friendships/friend:owner", { requester_id: "owner", addressee_id: "friend" }, {}],
  ["handles/owner", OWNED, {}],
  ["maintenance/live_activities", { content_hashes: {} }, {}],
  ["media/photo", { owner_id: "owner" }, {}],
  ["ping_states/owner", { scan_key: null }, {}],
  ["pings/owner_u05kmc", OWNED, {}],
  ["push_tokens/hash", OWNED, {}],
  ["undeclared/owner", OWNED, {}],
];

/** The other documents that the rules look up. "revoked" is a former moderator. */
export const CALLER_DOCUMENTS = [
  ["users/friend", USER],
  ["users/friend/indexes/relations", { friend_ids: ["owner"] }],
  ["users/stranger", USER],
  ["users/stranger/indexes/relations", { friend_ids: [] }],
  ["users/blocked", USER],
  ["users/blocked/indexes/relations", { friend_ids: [], excluded_user_ids: ["owner"] }],
  ["users/suspended/indexes/relations", { friend_ids: [] }],
  ["users/moderator", { ...USER, role: "moderator" }],
  ["users/moderator/indexes/relations", { friend_ids: [] }],
  ["users/revoked", USER],
  ["users/deleted", { ...USER, ...HIDDEN, deleted_at: new Date(0) }],
];
