import { Card } from "@core/components/ui/Card";
import { Text } from "@core/components/ui/Text";
import { colors, spacing } from "@themes";
import { StyleSheet, View } from "react-native";

export function SettingsGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <Text variant="overline" role="heading" color={colors.accent}>
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
