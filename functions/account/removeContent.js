import { deleteMatches, mapMatches } from "../lib/queries.js";
import { deleteTargetReactions } from "../reactions/deleteTargetReactions.js";
import { buildOwnedQuery } from "./userQueries.js";

// Summaries are rebuilt from stories, so they are removed after them.
const CONTENT_COLLECTIONS = ["stories", "story_summaries", "listings", "vehicles"];

// A document outlives its subcollections, so that an interrupted run finds it again.
function deleteWithSubcollections(db, query) {
  return mapMatches(query, async ({ ref: reference }) => {
    await deleteTargetReactions(db, reference);
    for (const collection of await reference.listCollections()) {
      await deleteMatches(collection);
    }
    await reference.delete();
  });
}

export async function removeContent({ db }, userId) {
  for (const collection of CONTENT_COLLECTIONS) {
    await deleteWithSubcollections(db, buildOwnedQuery(db, collection, userId));
  }
}

/** Deletes the gatherings of deleted accounts once `ends_at` has passed. */
export async function removeOrphanedGatherings({ db, now }) {
  await deleteWithSubcollections(db, buildOwnedQuery(db, "gatherings", null).where("ends_at", "<=", now));
}
