import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useServices } from "@core/lib/services";
import { useTranslation } from "react-i18next";
import { useOutboxActions } from "./hooks";

/** Returns the function that opens the menu of `message`, if it has any action. */
export function useMessageMenu(message) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showMenu } = useActionMenu();
  const { retryMessage, discardMessage } = useOutboxActions();
  const isFailed = message.status === "failed";
  const actions = [
    message.kind === "text" && {
      label: t("messages.share"),
      icon: "copy-outline",
      onPress: () => sharing.shareText(message.text),
    },
    isFailed && { label: t("common.retry"), icon: "refresh", onPress: () => retryMessage(message) },
    isFailed && {
      label: t("messages.discard"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => discardMessage(message),
    },
  ];

  return function showMessageMenu() {
    if (actions.some(Boolean)) {
      showMenu({ actions });
    }
  };
}
