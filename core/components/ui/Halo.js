import { colors, radius } from "@themes";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";

/** The illustration of empty states: a gold icon inside three concentric discs. */
export function Halo({ icon, size = 190 }) {
  return (
    <View style={[styles.disc, { width: size }]}>
      <View style={[styles.disc, styles.middle]}>
        <View style={[styles.disc, styles.inner]}>
          <Icon name={icon} size={size / 4} color={colors.accent} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
  middle: { width: "70%" },
  inner: { width: "62%", backgroundColor: colors.accentHalo },
});
