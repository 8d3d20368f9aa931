import { useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useZoomGesture } from "../useZoomGesture";
import { ProgressivePhoto } from "./ProgressivePhoto";

export function ZoomablePhoto({ url, label, frameSize, isZoomed, onZoomChange }) {
  const [aspectRatio, setAspectRatio] = useState(frameSize.width / frameSize.height);
  const width = Math.min(frameSize.width, frameSize.height * aspectRatio);
  const contentSize = { width, height: width / aspectRatio };
  const { gesture, zoomStyle } = useZoomGesture({ frameSize, contentSize, isZoomed, onZoomChange });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={frameSize}>
        <Animated.View style={[frameSize, zoomStyle]}>
          <ProgressivePhoto
            url={url}
            label={label}
            rendition="full"
            contentFit="contain"
            // A local file is the camera's original, whose bitmap can be too large for Android to draw.
            allowDownscaling={url.startsWith("file:")}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
