import { findStoryRefusal, getStoryImageUrl } from "../domain/stories.js";
import { getRelationsReference } from "../friends/relations.js";
import { parseSnapshot } from "../lib/documents.js";
import { signMediaUrl } from "../media/signMediaUrl.js";

async function signStory(context, story) {
  return {
    storyId: story.id,
    thumbnailUrl: await signMediaUrl(context, getStoryImageUrl(story), "thumbnail"),
    imageUrl: await signMediaUrl(context, getStoryImageUrl(story)),
    videoUrl: story.media_type === "video" ? await signMediaUrl(context, story.media_url) : null,
  };
}

/** Returns `{ storyId, thumbnailUrl, imageUrl, videoUrl }` for each friends-only story that the caller may watch. */
export async function signStoryMedia(context, { storyIds }) {
  const { db, userId, now } = context;
  const snapshots = await db.getAll(
    getRelationsReference(db, userId),
    ...storyIds.map((id) => db.doc(`stories/${id}`)),
  );
  const [relations, ...stories] = snapshots.map(parseSnapshot);
  const visibleStories = stories
    .filter((story) => story?.audience === "friends" && !story.is_hidden)
    .filter((story) => !findStoryRefusal(story, { userId, relations, now }));
  return Promise.all(visibleStories.map((story) => signStory(context, story)));
}
