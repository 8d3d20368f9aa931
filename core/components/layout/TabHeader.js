import { sizes, spacing } from "@themes";
import { StyleSheet } from "react-native";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

/** The large title of a tab; `children` are its actions. */
export function TabHeader({ title, children }) {
  return (
    <Row style={styles.header}>
      <Text variant="display" role="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});
