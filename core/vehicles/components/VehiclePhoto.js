import { Icon } from "@core/components/ui/Icon";
import { Photo } from "@core/components/ui/Photo";
import { colors } from "@themes";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { CATEGORY_APPEARANCES } from "../appearance";

const ICON_TO_FRAME_RATIO = 0.5;

function VehicleSilhouette({ category, style }) {
  const [frameSize, setFrameSize] = useState(0);
  const { icon, color } = CATEGORY_APPEARANCES[category];
  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => setFrameSize(Math.min(layout.width, layout.height))}
    >
      <LinearGradient colors={[colors.border, colors.surfaceRaised]} style={styles.gradient}>
        {frameSize > 0 && <Icon name={icon} size={frameSize * ICON_TO_FRAME_RATIO} color={color} />}
      </LinearGradient>
    </View>
  );
}

/** A Photo that draws the silhouette of `category` when there is no `url`. */
export function VehiclePhoto({ url, category, ...photoProps }) {
  return url ? <Photo url={url} {...photoProps} /> : <VehicleSilhouette category={category} style={photoProps.style} />;
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  gradient: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
