import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useActionMenu } from "../ui/useActionMenu";

/**
 * Asks before a screen with unsaved changes closes, by its button, Android back or iOS swipe.
 * Returns the function to call once the changes are saved, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useActionMenu();
  const isSavedRef = useRef(false);

  function confirmDiscard() {
    return confirmAction({
      title: t("form.discard.title"),
      message: t("form.discard.message"),
      label: t("form.discard.confirm"),
      cancelLabel: t("form.discard.cancel"),
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function markSaved() {
    isSavedRef.current = true;
  };
}
