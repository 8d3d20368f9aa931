/**
 * A reaction is the document `{collection}/{targetId}/{subcollection}/{userId}`. It is counted in the target's
 * `countField` and listed in `indexField` of `users/{userId}/indexes/reactions`.
 * A like is refused on the user's own content, and is the only write that the app queues offline.
 * A user who has a reaction also has its `impliedType`.
 */
export const REACTIONS = {
  gathering_like: {
    collection: "gatherings",
    subcollection: "likes",
    ownerField: "organiser_id",
    countField: "like_count",
    indexField: "liked_gathering_ids",
    isLike: true,
  },
  gathering_save: {
    collection: "gatherings",
    subcollection: "saves",
    ownerField: "organiser_id",
    countField: "save_count",
    indexField: "saved_gathering_ids",
    isLike: false,
  },
  gathering_attendance: {
    collection: "gatherings",
    subcollection: "attendees",
    ownerField: "organiser_id",
    countField: "attendee_count",
    indexField: "attended_gathering_ids",
    isLike: false,
    impliedType: "gathering_save",
  },
  vehicle_like: {
    collection: "vehicles",
    subcollection: "likes",
    ownerField: "owner_id",
    countField: "like_count",
    indexField: "liked_vehicle_ids",
    isLike: true,
  },
  story_like: {
    collection: "stories",
    subcollection: "likes",
    ownerField: "author_id",
    countField: "like_count",
    indexField: "liked_story_ids",
    isLike: true,
  },
};

/** Returns the other type that a request sets, if any: attending also saves, and unsaving also ends the attendance. */
export function findLinkedType({ type, isActive }) {
  return isActive
    ? REACTIONS[type].impliedType
    : Object.keys(REACTIONS).find((otherType) => REACTIONS[otherType].impliedType === type);
}
