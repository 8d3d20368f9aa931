import { IconButton } from "@core/components/ui/IconButton";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useBlockAction } from "@core/friends/useBlock";
import { useModeratorActions } from "@core/moderation/useModeratorActions";
import { useReportAction } from "@core/moderation/useReportAction";
import { useTranslation } from "react-i18next";

export function ProfileMenuButton({ user }) {
  const { t } = useTranslation();
  const { showMenu } = useActionMenu();
  const moderatorActions = useModeratorActions(user);
  const reportAction = useReportAction({ targetType: "user", targetId: user.id, ownerId: user.id });
  const blockAction = useBlockAction(user);
  const actions = [...moderatorActions, reportAction, blockAction];
  return (
    <IconButton isFilled icon="ellipsis-horizontal" label={t("common.more")} onPress={() => showMenu({ actions })} />
  );
}
