import { colors, fonts, spacing } from "@themes";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "./Text";

// Below this window width, the full-size name does not fit beside the three buttons of Home.
const MIN_FULL_SIZE_WIDTH = 360;

/** The headlight and the name: side by side in a header, stacked when `isLarge`. */
export function Logo({ isLarge = false }) {
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  const markSize = isLarge ? 60 : 30;
  return (
    <View style={[styles.logo, !isLarge && styles.inline]}>
      <Svg width={markSize} height={markSize} viewBox="0 0 48 48">
        <Path d="M25 9c12 0 21 6 21 15s-9 15-21 15c-2 0-3-7-3-15s1-15 3-15z" fill={colors.accent} />
        <Path d="M7 13h9M3 20.3h12M3 27.7h12M7 35h9" stroke={colors.accent} strokeWidth={3.6} strokeLinecap="round" />
      </Svg>
      <Text
        role="heading"
        color={colors.accent}
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.name, isNarrow && styles.narrowName, isLarge && styles.largeName]}
      >
        Pleins Phares
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexShrink: 1, alignItems: "center" },
  inline: { flexDirection: "row", gap: 6 },
  // The padding keeps the slant of the last italic letter from being clipped.
  name: {
    flexShrink: 1,
    paddingRight: spacing.xs / 2,
    fontFamily: fonts.brand,
    fontSize: 23,
    lineHeight: 28,
    textTransform: "uppercase",
  },
  narrowName: { fontSize: 20 },
  largeName: { fontSize: 44, lineHeight: 52 },
});
