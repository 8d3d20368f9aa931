import { useActionMenu } from "@core/components/ui/useActionMenu";
import { showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { useTranslation } from "react-i18next";
import { DECISION_APPEARANCES } from "./appearance";
import { useSendDecision } from "./hooks";

/** For a `decision` that needs no reason: returns the props of the Button that confirms and sends it. */
export function useConfirmedDecision(decision) {
  const { kind } = decision;
  const { t } = useTranslation();
  const { confirmAction } = useActionMenu();
  const sendDecision = useSendDecision(decision);
  // The function is an argument, because a list can recycle this row for another decision while the menu is open.
  const { runAction, isPending } = useAction(async (sendConfirmedDecision) => {
    await sendConfirmedDecision();
    showToast(t(`moderation.decisions.${kind}.done`));
  });
  const { icon } = DECISION_APPEARANCES[kind];

  async function confirmDecision() {
    const isConfirmed = await confirmAction({
      title: t(`moderation.decisions.${kind}.title`),
      message: t(`moderation.decisions.${kind}.consequence`),
      label: t("common.confirm"),
      icon,
      isDestructive: false,
    });
    if (isConfirmed) {
      runAction(sendDecision);
    }
  }

  return { label: t(`moderation.decisions.${kind}.action`), icon, isLoading: isPending, onPress: confirmDecision };
}
