import { getStoryImageUrl } from "../domain/stories.js";
import { getVisibleDocument } from "../lib/documents.js";
import { signMediaUrl } from "../media/signMediaUrl.js";
import { assertStoryVisible } from "./assertStoryVisible.js";

/** Returns short-lived URLs for the private media of a friends-only story. */
export async function signStoryMedia(context, { storyId }) {
  const story = await getVisibleDocument(context.db.doc(`stories/${storyId}`));
  await assertStoryVisible(context, story);

  const [thumbnailUrl, imageUrl, videoUrl] = await Promise.all([
    signMediaUrl(context, getStoryImageUrl(story), "thumbnail"),
    signMediaUrl(context, getStoryImageUrl(story)),
    story.media_type === "video" ? signMediaUrl(context, story.media_url) : null,
  ]);
  return { thumbnailUrl, imageUrl, videoUrl };
}
