import { IconButton } from "@core/components/ui/IconButton";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { showToast } from "@core/lib/toast";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatVehicleName } from "../format";
import { useDeleteVehicle } from "../hooks";

export function VehicleMenuButton({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu, confirmAction } = useActionMenu();
  const { runAction: deleteVehicle, isPending } = useDeleteVehicle(() => {
    showToast(t("vehicles.delete.done"));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("vehicles.delete.title", { name: formatVehicleName(vehicle) }),
      message: t(vehicle.active_listing_id ? "vehicles.delete.messageForSale" : "vehicles.delete.message"),
      label: t("common.delete"),
    });
    if (isConfirmed) {
      deleteVehicle(vehicle);
    }
  }

  const actions = [
    {
      label: t("vehicles.edit"),
      icon: "create-outline",
      onPress: () => navigation.navigate("EditVehicle", { vehicleId: vehicle.id }),
    },
    { label: t("vehicles.delete.action"), icon: "trash-outline", isDestructive: true, onPress: confirmDeletion },
  ];
  return (
    <IconButton
      isFilled
      icon="ellipsis-horizontal"
      label={t("common.more")}
      disabled={isPending}
      onPress={() => showMenu({ actions, cancelLabel: t("common.close") })}
    />
  );
}
