import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { useReportAction } from "@core/moderation/useReportAction";
import { useTranslation } from "react-i18next";
import { useOutboxActions } from "./hooks";

/** Returns the function that opens the menu of `message`, if it has any action. */
export function useMessageMenu(message) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { sharing } = useServices();
  const { showMenu } = useActionMenu();
  const { retryMessage, discardMessage } = useOutboxActions();
  const reportAction = useReportAction({ targetType: "message", targetId: message.id, ownerId: message.sender_id });
  // The message of a deleted account has no sender.
  const isReportable = Boolean(message.sender_id) && message.sender_id !== userId;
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
    isReportable && reportAction,
  ];

  return function showMessageMenu() {
    if (actions.some(Boolean)) {
      showMenu({ actions });
    }
  };
}
