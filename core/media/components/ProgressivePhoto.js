import { Photo } from "@core/components/ui/Photo";
import { getRenditionUrl } from "@pleins-phares/functions/domain/media";
import { colors } from "@themes";
import { StyleSheet } from "react-native";

/**
 * A Photo that fills its parent, drawn over its thumbnail. A list has usually cached the thumbnail, which therefore
 * shows while a larger rendition loads, and offline.
 */
export function ProgressivePhoto({ url, contentFit, ...photoProps }) {
  const layerProps = { url, contentFit, style: styles.layer };
  // A local file or a signed URL has one rendition.
  if (getRenditionUrl(url, "thumbnail") === url) {
    return <Photo {...layerProps} {...photoProps} />;
  }
  return (
    <>
      <Photo {...layerProps} />
      <Photo {...layerProps} placeholder={null} {...photoProps} />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, backgroundColor: colors.backgroundTransparent },
});
