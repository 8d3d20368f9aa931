import { EmptyState } from "@core/components/ui/EmptyState";
import { useTranslation } from "react-i18next";
import { useAddVehicle } from "../hooks";

export function EmptyGarage({ isOwn, isCompact }) {
  const { t } = useTranslation();
  const addVehicle = useAddVehicle();
  const textKey = isOwn ? "vehicles.garage.empty" : "vehicles.garage.emptyForVisitor";
  return (
    <EmptyState
      isCompact={isCompact}
      icon="mdi:garage-open-variant"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={isOwn && { label: t("vehicles.addVehicle"), icon: "add", onPress: addVehicle }}
    />
  );
}
