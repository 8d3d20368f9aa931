import { useSession } from "@core/lib/session";
import { getRenditionUrl, SIGNED_URL_LIFETIME_MS } from "@pleins-phares/functions/domain/media";
import { getStoryImageUrl } from "@pleins-phares/functions/domain/stories";
import { useQuery } from "@tanstack/react-query";
import { signStoryMedia } from "./service";

const SIGNED_URL_CACHE_MS = SIGNED_URL_LIFETIME_MS / 3;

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
  const signingQuery = useQuery({
    queryKey: ["media", "story", story?.media_url],
    queryFn: () => signStoryMedia(session, story.id),
    enabled: story?.audience === "friends",
    staleTime: SIGNED_URL_CACHE_MS,
    gcTime: SIGNED_URL_CACHE_MS,
    meta: { isEphemeral: true },
  });
  return { signingQuery, urls: story?.audience === "public" ? getPublicUrls(story) : (signingQuery.data ?? {}) };
}
