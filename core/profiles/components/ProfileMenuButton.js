import { IconButton } from "@core/components/ui/IconButton";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useBlockAction } from "@core/friends/useBlock";
import { useTranslation } from "react-i18next";

export function ProfileMenuButton({ user }) {
  const { t } = useTranslation();
  const { showMenu } = useActionMenu();
  const actions = [useBlockAction(user)];
  return (
    <IconButton isFilled icon="ellipsis-horizontal" label={t("common.more")} onPress={() => showMenu({ actions })} />
  );
}
