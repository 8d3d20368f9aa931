import { spacing } from "@themes";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "../ui/Button";
import { Halo } from "../ui/Halo";
import { Text } from "../ui/Text";
import { useBottomInset } from "./useBottomInset";

// The height that a header, the texts and the buttons need. The illustration takes what is left, if that is enough.
const RESERVED_HEIGHT = 560;
const MIN_HALO_SIZE = 100;
const MAX_HALO_SIZE = 290;

/**
 * Presents a feature: a Halo of `icon` under `overlay`, a title and `children`, above fixed buttons.
 * `action` and `secondaryAction` are Button props.
 */
export function IntroPage({ icon, overlay, title, action, secondaryAction, children }) {
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  const haloSize = Math.min(height - RESERVED_HEIGHT, MAX_HALO_SIZE);
  const isCompact = haloSize < MIN_HALO_SIZE;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {!isCompact && (
          <View aria-hidden style={styles.illustration}>
            <Halo icon={icon} size={haloSize} />
            {overlay}
          </View>
        )}
        <Text variant={isCompact ? "title" : "display"} role="heading">
          {title}
        </Text>
        {children}
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        <Button {...action} />
        {secondaryAction && <Button variant="quiet" {...secondaryAction} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  illustration: { alignSelf: "center" },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
