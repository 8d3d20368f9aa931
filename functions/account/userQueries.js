// Where a user's documents are. Deletion and export both read these tables.
import { REACTIONS } from "../domain/reactions.js";

const OWNER_FIELDS_BY_COLLECTION = {
  gatherings: "organiser_id",
  handles: "user_id",
  listings: "seller_id",
  media: "owner_id",
  push_tokens: "user_id",
  stories: "author_id",
  story_summaries: "author_id",
  vehicles: "owner_id",
};

/** An interaction is a user's document under a target that counts it: a reaction or a story view. */
export const INTERACTIONS = [
  ...Object.values(REACTIONS),
  { collection: "stories", subcollection: "views", countField: "view_count" },
];

export const INTERACTION_SUBCOLLECTIONS = [...new Set(INTERACTIONS.map(({ subcollection }) => subcollection))];

export function buildOwnedQuery(db, collection, userId) {
  return db.collection(collection).where(OWNER_FIELDS_BY_COLLECTION[collection], "==", userId);
}

export function buildInteractionQuery(db, subcollection, userId) {
  return db.collectionGroup(subcollection).where("user_id", "==", userId);
}

export function buildConversationQuery(db, userId) {
  return db.collection("conversations").where("participant_ids", "array-contains", userId);
}

export function buildSentMessageQuery(conversationReference, userId) {
  return conversationReference.collection("messages").where("sender_id", "==", userId);
}
