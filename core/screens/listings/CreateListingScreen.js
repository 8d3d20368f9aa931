import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { useGeneratedId } from "@core/lib/session";
import { ListingForm } from "@core/listings/components/ListingForm";
import { buildDefaultValues } from "@core/listings/formValues";
import { useCreateListing } from "@core/listings/hooks";
import { useOwnProfile } from "@core/profiles/hooks";
import { useVehicle } from "@core/vehicles/hooks";
import { useTranslation } from "react-i18next";

export default function CreateListingScreen({ route }) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const vehicleQuery = useVehicle(vehicleId);
  const profile = useOwnProfile();
  const listingId = useGeneratedId();
  const createListing = useCreateListing();

  if (!vehicleQuery.data) {
    return <DocumentFallback query={vehicleQuery} removedTitle={t("vehicles.removed")} />;
  }
  return (
    <ListingForm
      title={t("listings.form.createTitle")}
      submitLabel={t("common.publish")}
      savedMessage={t("listings.form.published")}
      vehicle={vehicleQuery.data}
      defaultValues={buildDefaultValues(profile)}
      saveListing={(listing) => createListing({ listingId, vehicleId, listing })}
    />
  );
}
