import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useSession } from "@core/lib/session";
import { useReportAction } from "@core/moderation/useReportAction";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStoryDeletion } from "./useStoryDeletion";

/** The "more" menu of the viewer. `isMenuOpen` lasts until a deletion has been confirmed and sent. */
export function useStoryMenu(story) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { showMenu } = useActionMenu();
  const { deleteAction, isDeleting } = useStoryDeletion(story.id);
  const reportAction = useReportAction({ targetType: "story", targetId: story.id, ownerId: story.author_id });
  const [isOpen, setIsOpen] = useState(false);

  const authorActions = [
    { label: t("stories.create"), icon: "add-circle-outline", onPress: () => navigation.replace("CreateStory") },
    deleteAction,
  ];
  const viewerActions = [
    {
      label: t("stories.viewer.openProfile"),
      icon: "person-circle-outline",
      onPress: () => navigation.push("Profile", { userId: story.author_id }),
    },
    reportAction,
  ];

  function selectAction(action) {
    setIsOpen(false);
    action.onPress();
  }

  function openMenu() {
    const actions = story.author_id === userId ? authorActions : viewerActions;
    setIsOpen(true);
    showMenu({
      actions: actions.map((action) => ({ ...action, onPress: () => selectAction(action) })),
      onCancel: () => setIsOpen(false),
    });
  }

  return { isMenuOpen: isOpen || isDeleting, openMenu };
}
