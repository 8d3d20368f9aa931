import { useActionMenu } from "@core/components/ui/useActionMenu";
import { showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { useTranslation } from "react-i18next";
import { DECISION_APPEARANCES } from "./appearance";
import { useSendDecision } from "./hooks";

/** For a decision of `kind` that needs no reason: returns the props of the Button that confirms and sends `command`. */
export function useConfirmedDecision(kind, command) {
  const { t } = useTranslation();
  const { showMenu } = useActionMenu();
  const sendDecision = useSendDecision();
  const { runAction, isPending } = useAction(async (confirmed) => {
    await sendDecision(confirmed.command);
    showToast(t(`moderation.decisions.${confirmed.kind}.done`));
  });
  const appearance = { label: t(`moderation.decisions.${kind}.action`), icon: DECISION_APPEARANCES[kind].icon };

  function confirmDecision() {
    showMenu({
      title: t(`moderation.decisions.${kind}.title`),
      message: t(`moderation.decisions.${kind}.consequence`),
      // The arguments are fixed now, because a list can recycle this row for another item while the menu is open.
      actions: [{ ...appearance, label: t("common.confirm"), onPress: () => runAction({ kind, command }) }],
    });
  }

  return { ...appearance, isLoading: isPending, onPress: confirmDecision };
}
