import { Photo } from "@core/components/ui/Photo";
import { useProfile } from "@core/profiles/hooks";
import { StyleSheet } from "react-native";
import { getStoryUrls, useSignedStoryUrls } from "../../signedMedia";

/**
 * Fetches the profile of an author, signs their `stories`, and loads the photo or poster of `story` in a hidden image.
 * Image.prefetch cannot use the cache key of a signed URL.
 */
export function StoryPrefetch({ stories, story }) {
  const { data: signedUrlsById } = useSignedStoryUrls(stories);
  useProfile(story?.author_id);
  const imageUrl = story && getStoryUrls(story, signedUrlsById[story.id]).imageUrl;
  return imageUrl ? (
    <Photo testID="story-prefetch" url={imageUrl} rendition="full" priority="low" style={styles.hidden} />
  ) : null;
}

const styles = StyleSheet.create({
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
