import { getRenditionUrl, parseMediaUrl } from "@pleins-phares/functions/domain/media";
import { colors } from "@themes";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const FADE_DURATION_MS = 200;

/** Shows a rendition of the image at `url`, fading in from its thumbhash, or the bundled `fallback` without a URL. */
export function Photo({ url, rendition = "thumbnail", fallback, label = "", style, ...props }) {
  const isMotionReduced = useReducedMotion();
  const uri = url && getRenditionUrl(url, rendition);
  const thumbhash = url && parseMediaUrl(url).thumbhash;
  return (
    <Image
      // The signature of private media changes, but the image does not.
      source={uri ? { uri, cacheKey: uri.split("?")[0] } : fallback}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={props.contentFit ?? "cover"}
      recyclingKey={url}
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      autoplay={!isMotionReduced}
      accessibilityLabel={label}
      accessible={label !== ""}
      draggable={false}
      style={[styles.photo, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.surfaceRaised },
});
