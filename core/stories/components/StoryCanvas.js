import { Photo } from "@core/components/ui/Photo";
import { colors, radius } from "@themes";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CANVAS_ASPECT_RATIO } from "../appearance";
import { TextOverlay } from "./TextOverlay";

const BACKDROP_BLUR_RADIUS = 40;

/**
 * The 9:16 canvas that the editor and the viewer share, so that the overlay covers the same part of the picture on
 * every screen. The image is fitted in it, over a blurred copy that fills the screen; `children` cover the image.
 */
export function StoryCanvas({ thumbnailUrl, imageUrl, imageProps, overlay, onOverlayMove, onOverlayPress, children }) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(window.width, window.height * CANVAS_ASPECT_RATIO);
  const height = width / CANVAS_ASPECT_RATIO;
  const marginTop = Math.min(insets.top, window.height - height);

  return (
    <View style={styles.container}>
      <Photo url={thumbnailUrl} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
      <View style={[styles.canvas, { width, height, marginTop }]}>
        <Photo url={imageUrl} rendition="full" contentFit="contain" style={styles.image} {...imageProps} />
        {children}
        {overlay.text.trim() !== "" && (
          <TextOverlay
            overlay={overlay}
            canvasWidth={width}
            canvasHeight={height}
            onMove={onOverlayMove}
            onPress={onOverlayPress}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, alignItems: "center", overflow: "hidden" },
  backdrop: { position: "absolute", inset: 0, opacity: 0.55 },
  canvas: { borderRadius: radius.card, overflow: "hidden" },
  image: { position: "absolute", inset: 0, backgroundColor: colors.backgroundTransparent },
});
