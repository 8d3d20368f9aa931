import { colors, sizes, spacing } from "@themes";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A title and its subtitle between `leading` and `trailing`; `children` go under the title. `trailing` is outside
 * the pressable area, so it can hold its own buttons. A pressable row without `trailing` ends in a chevron.
 */
export function ListRow({
  title,
  titleAccessory,
  titleColor,
  titleLineCount = 2,
  subtitle,
  leading,
  trailing,
  style,
  children,
  ...pressProps
}) {
  const Container = pressProps.onPress ? Touchable : View;
  return (
    <Row style={style}>
      <Container style={styles.content} {...pressProps}>
        {leading}
        <View style={styles.texts}>
          <Row gap={6}>
            <Text variant="strong" color={titleColor} numberOfLines={titleLineCount} style={styles.title}>
              {title}
            </Text>
            {titleAccessory}
          </Row>
          {children}
          {Boolean(subtitle) && (
            <Text variant="caption" color={colors.textSecondary}>
              {subtitle}
            </Text>
          )}
        </View>
        {pressProps.onPress && trailing === undefined && (
          <Icon name="chevron-forward" size={20} color={colors.textSecondary} />
        )}
      </Container>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: sizes.touchTarget },
  texts: { flex: 1, gap: 1 },
  title: { flexShrink: 1 },
});
