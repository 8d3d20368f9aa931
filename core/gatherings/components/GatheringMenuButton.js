import { IconButton } from "@core/components/ui/IconButton";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useTranslation } from "react-i18next";
import { useGatheringActions } from "../useGatheringActions";

export function GatheringMenuButton({ gathering }) {
  const { t } = useTranslation();
  const { showMenu } = useActionMenu();
  const actions = useGatheringActions(gathering);
  return (
    <IconButton
      isFilled
      icon="ellipsis-horizontal"
      label={t("common.more")}
      onPress={() => showMenu({ actions, cancelLabel: t("common.close") })}
    />
  );
}
