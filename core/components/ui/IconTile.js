import { colors, radius, sizes } from "@themes";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";

export function IconTile({ icon, color = colors.accent }) {
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
});
