import { Text } from "@core/components/ui/Text";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

const FADE_RATIO_RANGE = [0.1, 0.6];

/** The label that fades in as the card moves towards `decision`, which is "like" or "pass". */
export function SwipeStamp({ decision, swipeRatio }) {
  const { t } = useTranslation();
  const sign = decision === "like" ? 1 : -1;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(swipeRatio.get() * sign, FADE_RATIO_RANGE, [0, 1], "clamp"),
  }));
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[decision], fadeStyle]}>
      <Text variant="display" color={colors.textOnAccent} style={styles.label}>
        {t(`discover.${decision}`)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: "absolute",
    top: spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radius.field,
  },
  like: { left: spacing.xl, backgroundColor: colors.accent, transform: [{ rotate: "-12deg" }] },
  pass: { right: spacing.xl, backgroundColor: colors.textPrimary, transform: [{ rotate: "12deg" }] },
  label: { textTransform: "uppercase" },
});
