import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { VehicleForm } from "@core/vehicles/components/VehicleForm";
import { convertToFormValues } from "@core/vehicles/formValues";
import { useUpdateVehicle, useVehicle } from "@core/vehicles/hooks";
import { useTranslation } from "react-i18next";

export default function EditVehicleScreen({ route }) {
  const { t } = useTranslation();
  const query = useVehicle(route.params.vehicleId);
  const updateVehicle = useUpdateVehicle();
  const vehicle = query.data;

  if (!vehicle) {
    return <DocumentFallback query={query} removedTitle={t("vehicles.removed")} />;
  }
  return (
    <VehicleForm
      title={t("vehicles.edit")}
      submitLabel={t("common.saveChanges")}
      savedMessage={t("common.changesSaved")}
      defaultValues={convertToFormValues(vehicle)}
      saveVehicle={(input) => updateVehicle({ vehicleId: vehicle.id, listingId: vehicle.active_listing_id, ...input })}
    />
  );
}
