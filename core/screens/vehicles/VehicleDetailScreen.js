import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { useIsExcluded } from "@core/friends/relations";
import { useListing } from "@core/listings/hooks";
import { VehicleDetail } from "@core/vehicles/components/VehicleDetail";
import { useVehicle } from "@core/vehicles/hooks";
import { useTranslation } from "react-i18next";

/** The optional `listingId` parameter is the listing from which the user opened the vehicle. */
export default function VehicleDetailScreen({ route }) {
  const { t } = useTranslation();
  const { vehicleId, listingId } = route.params;
  const query = useVehicle(vehicleId, useListing(listingId).data);
  const isExcluded = useIsExcluded(query.data?.owner_id);
  if (!query.data || isExcluded) {
    return <DocumentFallback query={query} removedTitle={t("vehicles.removed")} />;
  }
  return <VehicleDetail query={query} listingId={query.data.active_listing_id ?? listingId} />;
}
