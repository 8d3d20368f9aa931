import { colors } from "@themes";
import { StyleSheet, View } from "react-native";
import { Row } from "./Row";
import { Text } from "./Text";

/** A row of large numbers. `figures` is a list of `{ value, unit?, label }`. */
export function Figures({ figures, align = "center", style }) {
  return (
    <Row style={[styles.row, style]}>
      {figures.map(({ value, unit, label }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="title" align={align} numberOfLines={1}>
            {value}
            {unit && <Text variant="caption" color={colors.accent}>{` ${unit}`}</Text>}
          </Text>
          <Text variant="caption" color={colors.textSecondary} align={align}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  figure: { flexGrow: 1, flexShrink: 1 },
});
