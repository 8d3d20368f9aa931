import { useActionMenu } from "@core/components/ui/useActionMenu";
import { showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { useTranslation } from "react-i18next";
import { useDeleteStory } from "./hooks";

/** Returns the menu `deleteAction` of a story. `isDeleting` covers both the confirmation and the request. */
export function useStoryDeletion(storyId, onDeleted) {
  const { t } = useTranslation();
  const { confirmAction } = useActionMenu();
  const deleteStory = useDeleteStory();
  const { runAction, isPending } = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("stories.deletion.title"),
      message: t("stories.deletion.message"),
      label: t("common.delete"),
    });
    if (isConfirmed) {
      await deleteStory(storyId);
      showToast(t("stories.deletion.done"));
      onDeleted?.();
    }
  });
  return {
    isDeleting: isPending,
    deleteAction: {
      label: t("stories.deletion.action"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: runAction,
    },
  };
}
