import { Photo } from "@core/components/ui/Photo";
import { StyleSheet } from "react-native";
import { useStoryMedia } from "../../useStoryMedia";

/** Loads the photo or poster of `story`, if any, out of sight. Image.prefetch cannot use the cache key of a signed URL. */
export function StoryPrefetch({ story }) {
  const { imageUrl } = useStoryMedia(story).urls;
  return imageUrl ? (
    <Photo testID="story-prefetch" url={imageUrl} rendition="full" priority="low" style={styles.hidden} />
  ) : null;
}

const styles = StyleSheet.create({
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
