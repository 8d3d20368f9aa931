import { useActionMenu } from "@core/components/ui/useActionMenu";
import { showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { useTranslation } from "react-i18next";
import { useChangeRelation } from "./hooks";

/** Returns the menu action that blocks `user` after a confirmation. */
export function useBlockAction(user) {
  const { t } = useTranslation();
  const { showMenu } = useActionMenu();
  const { runAction } = useAction(useChangeRelation(user.id));
  const appearance = { icon: "ban-outline", isDestructive: true };

  function confirmBlock() {
    showMenu({
      title: t("friends.block.title", { name: user.display_name }),
      message: t("friends.block.message"),
      actions: [{ ...appearance, label: t("friends.block.confirm"), onPress: () => runAction("blockUser") }],
    });
  }

  return { ...appearance, label: t("friends.block.action", { handle: user.handle }), onPress: confirmBlock };
}

/** Returns the props of the Button that unblocks `user`. */
export function useUnblockButton(user) {
  const { t } = useTranslation();
  const changeRelation = useChangeRelation(user.id);
  const { runAction, isPending } = useAction(async () => {
    await changeRelation("unblockUser");
    showToast(t("friends.unblock.done", { name: user.display_name }));
  });
  return {
    label: t("friends.unblock.action"),
    "aria-label": t("friends.unblock.label", { name: user.display_name }),
    variant: "secondary",
    isLoading: isPending,
    onPress: runAction,
  };
}
