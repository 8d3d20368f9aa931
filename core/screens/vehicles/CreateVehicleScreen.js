import { useGeneratedId } from "@core/lib/session";
import { VehicleForm } from "@core/vehicles/components/VehicleForm";
import { EMPTY_FORM_VALUES } from "@core/vehicles/formValues";
import { useCreateVehicle } from "@core/vehicles/hooks";
import { useTranslation } from "react-i18next";

export default function CreateVehicleScreen() {
  const { t } = useTranslation();
  const vehicleId = useGeneratedId();
  const createVehicle = useCreateVehicle();

  return (
    <VehicleForm
      title={t("vehicles.form.createTitle")}
      submitLabel={t("vehicles.form.create")}
      savedMessage={t("vehicles.form.created")}
      defaultValues={EMPTY_FORM_VALUES}
      saveVehicle={(input) => createVehicle({ vehicleId, ...input })}
    />
  );
}
