import { IconButton } from "@core/components/ui/IconButton";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

export function GatheringMenuButton({ gathering }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu } = useActionMenu();
  const params = { gatheringId: gathering.id };
  const actions = [
    {
      label: t("gatherings.edit"),
      icon: "create-outline",
      onPress: () => navigation.navigate("EditGathering", params),
    },
    {
      label: t("gatherings.cancel.action"),
      icon: "close-circle-outline",
      isDestructive: true,
      onPress: () => navigation.navigate("CancelGathering", params),
    },
  ];
  return (
    <IconButton
      isFilled
      icon="ellipsis-horizontal"
      label={t("common.more")}
      onPress={() => showMenu({ actions, cancelLabel: t("common.close") })}
    />
  );
}
