import { getRenditionUrl } from "../domain/media.js";
import { findStoryRefusal, getStoryImageUrl, hasPrivateMedia } from "../domain/stories.js";
import { getRelationsReference } from "../friends/relations.js";
import { findDocuments } from "../lib/documents.js";
import { createReadableUrl } from "../media/hiddenMedia.js";

async function signStory(context, story) {
  return {
    storyId: story.id,
    thumbnailUrl: await createReadableUrl(context, getRenditionUrl(getStoryImageUrl(story), "thumbnail")),
    imageUrl: await createReadableUrl(context, getStoryImageUrl(story)),
    videoUrl: story.media_type === "video" ? await createReadableUrl(context, story.media_url) : null,
  };
}

/** Returns `{ storyId, thumbnailUrl, imageUrl, videoUrl }` for each story with private media that the caller may watch. */
export async function signStoryMedia(context, { storyIds }) {
  const { db, userId, now } = context;
  const storyReferences = storyIds.map((id) => db.doc(`stories/${id}`));
  const [relations, ...stories] = await findDocuments(db, [getRelationsReference(db, userId), ...storyReferences]);
  const visibleStories = stories
    .filter((story) => story && hasPrivateMedia(story) && !story.is_hidden)
    .filter((story) => !findStoryRefusal(story, { userId, relations, now }));
  return Promise.all(visibleStories.map((story) => signStory(context, story)));
}
