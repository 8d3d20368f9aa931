import { useActionMenu } from "@core/components/ui/useActionMenu";
import { showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { useTranslation } from "react-i18next";
import { useChangeRelation } from "./hooks";
import { useRelations } from "./relations";

function getFriendshipStatus(relations, userId) {
  if (relations.friend_ids.includes(userId)) {
    return "accepted";
  }
  if (relations.incoming_request_ids.includes(userId)) {
    return "incoming";
  }
  return relations.outgoing_request_ids.includes(userId) ? "outgoing" : "none";
}

/** Returns the `status` of the friendship with `user` ("none", "outgoing", "incoming" or "accepted") and its actions. */
export function useFriendship(user) {
  const { t } = useTranslation();
  const { showMenu } = useActionMenu();
  const changeRelation = useChangeRelation(user.id);
  const name = user.display_name;
  const { runAction, isPending } = useAction(async ({ commandName, successMessage }) => {
    await changeRelation(commandName);
    if (successMessage) {
      showToast(successMessage);
    }
  });

  function confirmCommand(commandName, { label, ...menuTexts }) {
    const onPress = () => runAction({ commandName });
    const actions = [{ label, icon: "person-remove-outline", isDestructive: true, onPress }];
    showMenu({ ...menuTexts, actions, cancelLabel: t("common.close") });
  }

  return {
    status: getFriendshipStatus(useRelations(), user.id),
    isPending,
    sendRequest: () => runAction({ commandName: "sendFriendRequest" }),
    acceptRequest: () =>
      runAction({ commandName: "acceptFriendRequest", successMessage: t("friends.accepted", { name }) }),
    declineRequest: () => runAction({ commandName: "declineFriendRequest" }),
    confirmCancellation: () =>
      confirmCommand("cancelFriendRequest", {
        title: t("friends.cancel.title", { name }),
        label: t("friends.cancel.action"),
      }),
    confirmRemoval: () =>
      confirmCommand("removeFriend", {
        title: t("friends.remove.title", { name }),
        message: t("friends.remove.message"),
        label: t("friends.remove.action"),
      }),
  };
}
