import { Button } from "@core/components/ui/Button";
import { useListingMenu } from "@core/listings/useListingMenu";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

/** The main action of Vehicle detail. `listing` is undefined while it loads, and may turn out to be closed or hidden. */
export function VehicleActionButton({ vehicle, listing, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showListingMenu, isClosing } = useListingMenu(vehicle);
  const { id: vehicleId, owner_id: userId, active_listing_id: listingId } = vehicle;
  const isForSale = Boolean(listingId) && (listing === undefined || listing?.status === "active");

  const ownerProps = isForSale
    ? { icon: "pricetag", label: t("listings.manage"), isLoading: isClosing, onPress: showListingMenu }
    : {
        icon: "pricetag",
        label: t("listings.sell"),
        onPress: () => navigation.navigate("CreateListing", { vehicleId }),
      };
  const visitorProps = isForSale
    ? {
        icon: "chatbubble",
        label: t("listings.messageSeller"),
        onPress: () => navigation.push("Chat", { userId, listingId }),
      }
    : {
        icon: "mdi:garage-variant",
        label: t("vehicles.detail.openGarage"),
        onPress: () => navigation.push("Profile", { userId }),
      };
  return <Button {...(isOwn ? ownerProps : visitorProps)} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
