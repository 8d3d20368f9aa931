import { spacing } from "@themes";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
