import { listStoryMediaUrls, STORY_RETENTION_MS } from "../domain/stories.js";
import { iteratePages, parseSnapshot } from "../lib/documents.js";
import { syncMediaVisibility } from "../media/visibility.js";
import { purgeStory } from "./purgeStory.js";
import { syncStoryAuthor } from "./syncStoryAuthor.js";

async function expireStories(context) {
  const { db, now } = context;
  const query = db.collection("stories").where("is_expired", "==", false).where("expires_at", "<=", now);
  for await (const snapshots of iteratePages(query)) {
    // `is_expired` comes last: if the run is interrupted, the next one finds the same stories.
    const authorIds = new Set(snapshots.map((snapshot) => snapshot.get("author_id")));
    await Promise.all([...authorIds].map((authorId) => syncStoryAuthor(context, authorId)));
    await syncMediaVisibility(context, snapshots.map(parseSnapshot).flatMap(listStoryMediaUrls));
    const batch = db.batch();
    snapshots.forEach((snapshot) => batch.update(snapshot.ref, { is_expired: true }));
    await batch.commit();
  }
}

async function purgeOldStories(context) {
  const query = context.db.collection("stories").where("created_at", "<=", new Date(context.now - STORY_RETENTION_MS));
  for await (const snapshots of iteratePages(query)) {
    for (const snapshot of snapshots) {
      await purgeStory(context, parseSnapshot(snapshot));
    }
  }
}

/** Closes the stories past `expires_at` to everyone but their author, and deletes those past STORY_RETENTION_MS. */
export async function maintainStories(context) {
  await expireStories(context);
  await purgeOldStories(context);
}
