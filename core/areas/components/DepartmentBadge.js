import { Text } from "@core/components/ui/Text";
import { colors, fonts, radius } from "@themes";
import { StyleSheet, View } from "react-native";

/** A département's number, as on a French licence plate. */
export function DepartmentBadge({ dept, style }) {
  return (
    <View style={[styles.badge, style]}>
      <Text style={styles.code}>{dept}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 25,
    alignItems: "center",
    paddingHorizontal: 4,
    borderRadius: radius.badge,
    backgroundColor: colors.plateBlue,
  },
  code: { fontFamily: fonts.condensed, fontSize: 14, lineHeight: 20 },
});
