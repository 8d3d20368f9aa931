import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { ListingForm } from "@core/listings/components/ListingForm";
import { convertToFormValues } from "@core/listings/formValues";
import { useListing, useUpdateListing } from "@core/listings/hooks";
import { useVehicle } from "@core/vehicles/hooks";
import { useTranslation } from "react-i18next";

export default function EditListingScreen({ route }) {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const listingQuery = useListing(listingId);
  const vehicleQuery = useVehicle(listingQuery.data?.vehicle_id);
  const updateListing = useUpdateListing();
  const queryWithoutData = [listingQuery, vehicleQuery].find(({ data }) => !data);

  if (queryWithoutData) {
    return <DocumentFallback query={queryWithoutData} removedTitle={t("listings.removed")} />;
  }
  return (
    <ListingForm
      title={t("listings.edit")}
      submitLabel={t("common.saveChanges")}
      savedMessage={t("common.changesSaved")}
      vehicle={vehicleQuery.data}
      defaultValues={convertToFormValues(listingQuery.data)}
      saveListing={(listing) => updateListing({ listingId, listing })}
    />
  );
}
