import { useSession } from "@core/lib/session";
import { useSignedUrls } from "@core/media/useSignedUrls";
import { getRenditionUrl } from "@pleins-phares/functions/domain/media";
import { getStoryImageUrl } from "@pleins-phares/functions/domain/stories";
import { signStoryMedia } from "./service";

function getPublicUrls(story) {
  const imageUrl = getStoryImageUrl(story);
  return {
    thumbnailUrl: getRenditionUrl(imageUrl, "thumbnail"),
    imageUrl,
    videoUrl: story.media_type === "video" ? story.media_url : null,
  };
}

/**
 * Returns the `urls` of a story, `{ thumbnailUrl, imageUrl, videoUrl }`. Those of a friends-only story are
 * undefined until `signingQuery` has succeeded.
 */
export function useStoryMedia(story) {
  const session = useSession();
  const signingQuery = useSignedUrls(story?.audience === "friends" ? [story] : [], async () => ({
    [story.id]: await signStoryMedia(session, story.id),
  }));
  const urls = story?.audience === "public" ? getPublicUrls(story) : signingQuery.data[story?.id];
  return { signingQuery, urls: urls ?? {} };
}
