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

/** Returns null when the window has no room for the illustration. */
function useHaloSize() {
  const haloSize = Math.min(useWindowDimensions().height - RESERVED_HEIGHT, MAX_HALO_SIZE);
  return haloSize < MIN_HALO_SIZE ? null : haloSize;
}

export function IntroTitle({ children }) {
  const isCompact = useHaloSize() === null;
  return (
    <Text variant={isCompact ? "title" : "display"} role="heading">
      {children}
    </Text>
  );
}

/**
 * Presents a feature: a Halo of `icon` under `overlay`, a title and `children`, above fixed buttons.
 * `action` and `secondaryAction` are Button props.
 */
export function IntroPage({ icon, overlay, title, action, secondaryAction, children }) {
  const paddingBottom = useBottomInset();
  const haloSize = useHaloSize();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {haloSize !== null && (
          <View aria-hidden style={styles.illustration}>
            <Halo icon={icon} size={haloSize} />
            {overlay}
          </View>
        )}
        <IntroTitle>{title}</IntroTitle>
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
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  illustration: { alignSelf: "center" },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
