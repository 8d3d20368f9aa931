import { Halo } from "@core/components/ui/Halo";
import { Text } from "@core/components/ui/Text";
import { colors, spacing } from "@themes";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const HALO_TO_WINDOW_HEIGHT_RATIO = 0.15;
// In a shorter window, the halo would push the fields under the submit button.
const MIN_HALO_WINDOW_HEIGHT = 640;

export function AuthIntro({ icon, title, message }) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height >= MIN_HALO_WINDOW_HEIGHT && <Halo icon={icon} size={height * HALO_TO_WINDOW_HEIGHT_RATIO} />}
      <Text variant="display" role="heading" align="center">
        {title}
      </Text>
      <Text color={colors.textSecondary} align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
