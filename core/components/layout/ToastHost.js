import { colors, spacing } from "@themes";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import FlashMessage from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Notice } from "../ui/Notice";

const TOAST_DURATION_MS = 3500;
const APPEARANCES = {
  success: { icon: "checkmark-circle-outline", color: colors.success },
  info: { icon: "information-circle-outline", color: colors.accent },
  danger: { icon: "alert-circle-outline", color: colors.danger },
};

function Toast({ message: { message, type } }) {
  const insets = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.xs }]}>
      <Notice isFloating title={message} {...APPEARANCES[type]} />
    </View>
  );
}

/** Displays the messages of showToast and showErrorToast. */
export function ToastHost() {
  return (
    <View style={styles.host}>
      <FlashMessage position="top" duration={TOAST_DURATION_MS} MessageComponent={Toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast covers the header, whose buttons must stay usable.
  host: { position: "absolute", inset: 0, pointerEvents: "none" },
  container: { paddingHorizontal: spacing.lg },
});
