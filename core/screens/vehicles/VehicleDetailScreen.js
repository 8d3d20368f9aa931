import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { useIsExcluded } from "@core/friends/relations";
import { VehicleDetail } from "@core/vehicles/components/VehicleDetail";
import { useVehicle } from "@core/vehicles/hooks";
import { useTranslation } from "react-i18next";

export default function VehicleDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useVehicle(route.params.vehicleId);
  const isExcluded = useIsExcluded(query.data?.owner_id);
  if (!query.data || isExcluded) {
    return <DocumentFallback query={query} removedTitle={t("vehicles.removed")} />;
  }
  return <VehicleDetail query={query} />;
}
