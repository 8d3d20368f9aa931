import { rebuildStorySummaries } from "./rebuildStorySummaries.js";

/** Brings the summaries of `authorId`, by default the caller, up to date with the stored profile and stories. */
export async function syncStoryAuthor(context, authorId = context.userId) {
  await context.db.runTransaction((transaction) => rebuildStorySummaries(context, transaction, authorId));
}
