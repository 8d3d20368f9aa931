import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { showToast } from "@core/lib/toast";
import { VehicleForm } from "@core/vehicles/components/VehicleForm";
import { convertToFormValues } from "@core/vehicles/formValues";
import { useUpdateVehicle, useVehicle } from "@core/vehicles/hooks";
import { useTranslation } from "react-i18next";

export default function EditVehicleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useVehicle(route.params.vehicleId);
  const updateVehicle = useUpdateVehicle();
  const vehicle = query.data;

  function closeForm() {
    showToast(t("common.changesSaved"));
    navigation.goBack();
  }

  if (!vehicle) {
    return <DocumentFallback query={query} removedTitle={t("vehicles.removed")} />;
  }
  return (
    <VehicleForm
      title={t("vehicles.edit")}
      submitLabel={t("common.saveChanges")}
      vehicleId={vehicle.id}
      defaultValues={convertToFormValues(vehicle)}
      saveVehicle={updateVehicle}
      onSaved={closeForm}
    />
  );
}
