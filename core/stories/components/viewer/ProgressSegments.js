import { Row } from "@core/components/ui/Row";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

export const SEGMENT_HEIGHT = 3;

/** One bar per story. The bar at `index` fills with the shared value `progress`. */
export function ProgressSegments({ index, storyCount, progress }) {
  const { t } = useTranslation();
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t("stories.viewer.position", { position: index + 1, total: storyCount })}
      gap={spacing.xs}
    >
      {Array.from({ length: storyCount }, (value, segmentIndex) => (
        <View key={segmentIndex} style={styles.segment}>
          <View style={[styles.fill, segmentIndex >= index && styles.track]} />
          {segmentIndex === index && <Animated.View style={[styles.fill, progressStyle]} />}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: SEGMENT_HEIGHT, borderRadius: radius.full, overflow: "hidden" },
  fill: { position: "absolute", inset: 0, backgroundColor: colors.textPrimary, transformOrigin: "left" },
  track: { opacity: 0.35 },
});
