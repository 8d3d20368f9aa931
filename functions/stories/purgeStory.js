import { listStoryMediaUrls } from "../domain/stories.js";
import { deleteRemovedMedia } from "../media/deleteMedia.js";
import { updateMediaReferences } from "../media/references.js";
import { deleteTargetReactions } from "../reactions/deleteTargetReactions.js";
import { rebuildStorySummaries } from "./rebuildStorySummaries.js";

/** Deletes `story` with its summary entries, likes, views and media. It checks no permission. */
export async function purgeStory(context, story) {
  const { db } = context;
  const reference = db.doc(`stories/${story.id}`);
  const mediaUrls = listStoryMediaUrls(story);

  // Hiding stops new views and likes. The document outlives its subcollections, so an interrupted purge can resume.
  await db.runTransaction(async (transaction) => {
    await rebuildStorySummaries(context, transaction, story.author_id, [{ ...story, is_hidden: true }]);
    transaction.update(reference, { is_hidden: true });
  });
  await Promise.all([deleteTargetReactions(db, reference), db.recursiveDelete(reference.collection("views"))]);

  const batch = db.batch().delete(reference);
  updateMediaReferences(db, batch, { reference, previousUrls: mediaUrls });
  await batch.commit();
  await deleteRemovedMedia(context, { previousUrls: mediaUrls });
}
