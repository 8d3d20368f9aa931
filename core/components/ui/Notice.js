import { colors, radius, spacing } from "@themes";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

/** A message with a coloured edge. One that `isFloating` over other cards is also outlined. */
export function Notice({ icon, title, message, color = colors.accent, trailing, isFloating = false, style }) {
  return (
    <View role="alert" style={[styles.notice, isFloating && styles.floating, { borderColor: color }, style]}>
      <ListRow
        leading={<Icon name={icon} size={24} color={color} />}
        title={title}
        titleLineCount={4}
        subtitle={message}
        trailing={trailing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderLeftWidth: 4,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  floating: { borderWidth: 1, boxShadow: `0 6px 18px ${colors.shadow}` },
});
