import { useSession } from "@core/lib/session";
import { useSignedUrls } from "@core/media/useSignedUrls";
import { getRenditionUrl } from "@pleins-phares/functions/domain/media";
import { getStoryImageUrl, hasPrivateMedia } from "@pleins-phares/functions/domain/stories";
import { signStoryMedia } from "./service";

/** Signs the friends-only and expired ones among `stories`. The query's `data` is `{ [storyId]: signedUrls }`. */
export function useSignedStoryUrls(stories) {
  const session = useSession();
  return useSignedUrls(stories.filter(hasPrivateMedia), (unsignedStories) => signStoryMedia(session, unsignedStories));
}

/** Returns `{ thumbnailUrl, imageUrl, videoUrl }`. A story with private media has none without its `signedUrls`. */
export function getStoryUrls(story, signedUrls = {}) {
  if (hasPrivateMedia(story)) {
    return signedUrls;
  }
  const imageUrl = getStoryImageUrl(story);
  return {
    thumbnailUrl: getRenditionUrl(imageUrl, "thumbnail"),
    imageUrl,
    videoUrl: story.media_type === "video" ? story.media_url : null,
  };
}
