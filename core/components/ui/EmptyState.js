import { colors, spacing } from "@themes";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "./Button";
import { Halo } from "./Halo";
import { Text } from "./Text";

const HALO_TO_WINDOW_HEIGHT_RATIO = 0.22;
const COMPACT_HALO_SIZE = 112;

/** `action` and `secondaryAction` are Button props. `isCompact` suits a section of a screen. */
export function EmptyState({ icon, title, message, action, secondaryAction, isCompact = false }) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Halo icon={icon} size={isCompact ? COMPACT_HALO_SIZE : height * HALO_TO_WINDOW_HEIGHT_RATIO} />
      <Text variant={isCompact ? "subtitle" : "title"} role="heading" align="center" style={styles.spaced}>
        {title}
      </Text>
      {message && (
        <Text color={colors.textSecondary} align="center">
          {message}
        </Text>
      )}
      {action && <Button style={[styles.spaced, styles.action]} {...action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs, padding: spacing.xl },
  spaced: { marginTop: spacing.md },
  action: { paddingHorizontal: spacing.xl },
});
