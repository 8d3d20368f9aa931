import { FieldValue } from "firebase-admin/firestore";
import { isStoryActive } from "../domain/stories.js";
import { findDocument, getVisibleDocument } from "../lib/documents.js";
import { assertStoryVisible } from "./assertStoryVisible.js";

/** Adds the story to the caller's seen stories, and counts the first view of anyone but its author. */
export async function recordStoryView(context, { storyId }) {
  const { db, userId, now } = context;
  const storyReference = db.doc(`stories/${storyId}`);
  const viewReference = storyReference.collection("views").doc(userId);
  const indexReference = db.doc(`users/${userId}/indexes/stories`);

  // Reading the story inside the transaction would make simultaneous viewers contend for it.
  const story = await getVisibleDocument(storyReference);
  await assertStoryVisible(context, story);

  await db.runTransaction(async (transaction) => {
    const index = await findDocument(indexReference, transaction);
    const view = await findDocument(viewReference, transaction);
    const otherEntries = (index?.seen_stories ?? []).filter(
      (entry) => entry.id !== storyId && isStoryActive(entry, now),
    );

    transaction.set(indexReference, { seen_stories: [...otherEntries, { id: storyId, expires_at: story.expires_at }] });
    if (!view && story.author_id !== userId) {
      transaction.create(viewReference, { user_id: userId, created_at: now });
      transaction.update(storyReference, { view_count: FieldValue.increment(1) });
    }
  });
}
