import { Icon } from "@core/components/ui/Icon";
import { Photo } from "@core/components/ui/Photo";
import { colors, radius, sizes, spacing } from "@themes";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { moveMask, resizeMask } from "../masks";

const DEFAULT_ASPECT_RATIO = 4 / 3;
// The handle's touch target lies mostly outside the box, so that a small box can still be dragged.
const HANDLE_OVERLAP = 14;

function MaskBox({ mask, photoSize, isSelected, onSelect, onChange }) {
  const left = mask.x * photoSize.width;
  const top = mask.y * photoSize.height;
  const width = mask.width * photoSize.width;
  const height = mask.height * photoSize.height;

  function buildDragGesture(transformMask) {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(onSelect)
      .onChange(({ changeX, changeY }) =>
        onChange(transformMask, { x: changeX / photoSize.width, y: changeY / photoSize.height }),
      );
  }

  return (
    <>
      <GestureDetector gesture={buildDragGesture(moveMask)}>
        <View
          collapsable={false}
          hitSlop={spacing.lg}
          style={[styles.box, isSelected && styles.selectedBox, { left, top, width, height }]}
        />
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={buildDragGesture(resizeMask)}>
          <View
            collapsable={false}
            style={[styles.handle, { left: left + width - HANDLE_OVERLAP, top: top + height - HANDLE_OVERLAP }]}
          >
            <View style={styles.handleDisc}>
              <Icon name="mdi:arrow-top-left-bottom-right" size={14} color={colors.textOnAccent} />
            </View>
          </View>
        </GestureDetector>
      )}
    </>
  );
}

/** The photo at `url` under its draggable `masks`. A drag calls `onChange(index, transformMask, delta)`. */
export function MaskCanvas({ url, masks, selectedIndex, onSelect, onChange }) {
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const width = Math.min(frameSize.width, frameSize.height * aspectRatio);
  const photoSize = { width, height: width / aspectRatio };
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
      <View style={photoSize}>
        {/* With "fill", a fraction of the view is the same fraction of the image, whatever the aspect ratio. */}
        <Photo
          url={url}
          rendition="medium"
          contentFit="fill"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={photoSize}
        />
        {masks.map((mask, index) => (
          <MaskBox
            key={index}
            mask={mask}
            photoSize={photoSize}
            isSelected={index === selectedIndex}
            onSelect={() => onSelect(index)}
            onChange={(transformMask, delta) => onChange(index, transformMask, delta)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "center" },
  box: { position: "absolute", borderWidth: 1, borderColor: colors.textSecondary, backgroundColor: colors.backdrop },
  selectedBox: { borderWidth: 2, borderColor: colors.accent },
  handle: { position: "absolute", width: sizes.touchTarget, height: sizes.touchTarget, padding: 6 },
  handleDisc: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
