import { useActionSheet } from "@expo/react-native-action-sheet";
import { colors, radius, spacing, typography } from "@themes";
import { openSettings } from "expo-linking";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ActionSheetIOS, Keyboard, Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "./Icon";

function buildAppearance(items, insets) {
  return {
    icons: items.map(({ icon, isDestructive }) => (
      <Icon key={icon} name={icon} color={isDestructive ? colors.danger : colors.textSecondary} />
    )),
    destructiveColor: colors.danger,
    containerStyle: { ...styles.container, paddingBottom: insets.bottom + spacing.sm },
    textStyle: styles.option,
    titleTextStyle: styles.title,
    messageTextStyle: styles.message,
  };
}

/** Menus and confirmations, in the app's action sheet. */
export function useActionMenu() {
  const { t } = useTranslation();
  const { showActionSheetWithOptions } = useActionSheet();
  const insets = useSafeAreaInsets();
  const [selection, setSelection] = useState(null);

  // The library reports a choice before its sheet has closed, and drops a menu opened at that moment.
  useEffect(() => {
    selection?.item.onPress?.();
  }, [selection]);

  /** `actions` is a list of `{ label, icon, isDestructive?, onPress }`; falsy entries are skipped. */
  async function showMenu({ title, message, actions, cancelLabel = t("common.cancel"), onCancel }) {
    const items = [...actions.filter(Boolean), { label: cancelLabel, icon: "close", onPress: onCancel }];
    const selectItem = (index) => setSelection({ item: items[index] });
    const content = {
      title,
      message,
      options: items.map(({ label }) => label),
      cancelButtonIndex: items.length - 1,
      destructiveButtonIndex: items.flatMap(({ isDestructive }, index) => (isDestructive ? [index] : [])),
    };
    Keyboard.dismiss();
    // VoiceOver treats the library's sheet as one element, and cannot reach its options.
    if (Platform.OS === "ios" && (await AccessibilityInfo.isScreenReaderEnabled())) {
      ActionSheetIOS.showActionSheetWithOptions(content, selectItem);
    } else {
      showActionSheetWithOptions({ ...content, ...buildAppearance(items, insets) }, selectItem);
    }
  }

  /** Resolves to whether the user confirmed. */
  function confirmAction({ title, message, label, cancelLabel, icon = "trash-outline", isDestructive = true }) {
    return new Promise((resolve) => {
      const actions = [{ label, icon, isDestructive, onPress: () => resolve(true) }];
      showMenu({ title, message, actions, cancelLabel, onCancel: () => resolve(false) });
    });
  }

  /** Explains a denied permission, a key of the `permissions` translations, and links to the phone's Settings. */
  function explainPermission(permission, message = t(`permissions.${permission}.message`)) {
    showMenu({
      title: t(`permissions.${permission}.title`),
      message,
      actions: [{ label: t("permissions.openSettings"), icon: "settings-outline", onPress: openSettings }],
      cancelLabel: t("common.later"),
    });
  }

  return { showMenu, confirmAction, explainPermission };
}

const styles = StyleSheet.create({
  container: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  option: { ...typography.strong, color: colors.textPrimary },
  title: { ...typography.title, color: colors.textPrimary },
  message: { ...typography.body, color: colors.textSecondary },
});
