import { Button } from "@core/components/ui/Button";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useListingMenu } from "../useListingMenu";

function ManageButton({ listingId }) {
  const { t } = useTranslation();
  const { showListingMenu, isClosing } = useListingMenu(listingId);
  return (
    <Button
      icon="pricetag"
      label={t("listings.manage")}
      isLoading={isClosing}
      onPress={showListingMenu}
      style={styles.button}
    />
  );
}

/** The main action of Vehicle detail: its owner sells or manages the listing, and anyone else writes to the seller. */
export function ListingAction({ vehicle, isOwn, isForSale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: vehicleId, owner_id: ownerId, active_listing_id: listingId } = vehicle;

  if (!isOwn) {
    return (
      <Button
        icon="chatbubble"
        label={t("listings.messageSeller")}
        onPress={() => navigation.push("Chat", { userId: ownerId, listingId })}
        style={styles.button}
      />
    );
  }
  return isForSale ? (
    <ManageButton listingId={listingId} />
  ) : (
    <Button
      icon="pricetag"
      label={t("listings.sell")}
      onPress={() => navigation.navigate("CreateListing", { vehicleId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
