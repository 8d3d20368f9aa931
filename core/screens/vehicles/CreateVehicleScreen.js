import { useGeneratedId } from "@core/lib/session";
import { showToast } from "@core/lib/toast";
import { VehicleForm } from "@core/vehicles/components/VehicleForm";
import { EMPTY_FORM_VALUES } from "@core/vehicles/formValues";
import { useCreateVehicle } from "@core/vehicles/hooks";
import { useTranslation } from "react-i18next";

export default function CreateVehicleScreen({ navigation }) {
  const { t } = useTranslation();
  const vehicleId = useGeneratedId();
  const createVehicle = useCreateVehicle();

  function closeForm() {
    showToast(t("vehicles.form.created"));
    navigation.goBack();
  }

  return (
    <VehicleForm
      title={t("vehicles.form.createTitle")}
      submitLabel={t("vehicles.form.create")}
      vehicleId={vehicleId}
      defaultValues={EMPTY_FORM_VALUES}
      saveVehicle={createVehicle}
      onSaved={closeForm}
    />
  );
}
