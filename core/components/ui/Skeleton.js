import { colors, radius, spacing } from "@themes";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { Card } from "./Card";

const PULSE_DURATION_MS = 800;

/** A loading placeholder: it pulses the SkeletonBlocks inside it, which give it the shape of the content. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height = 14, borderRadius = radius.field, style }) {
  return <View style={[styles.block, { width, height, borderRadius }, style]} />;
}

/** The skeleton of a list of cards, each with a picture and lines of text. */
export function ListSkeleton({ rowCount = 6, pictureSize = 92, isPictureRound = false, style }) {
  return (
    <Skeleton style={style}>
      {Array.from({ length: rowCount }, (value, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock
            width={pictureSize}
            height={pictureSize}
            borderRadius={isPictureRound ? radius.full : radius.field}
          />
          <View style={styles.lines}>
            <SkeletonBlock width="80%" height={16} />
            <SkeletonBlock width="50%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10, overflow: "hidden" },
  block: { backgroundColor: colors.surfaceRaised },
  row: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
