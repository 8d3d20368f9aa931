import { useActionMenu } from "@core/components/ui/useActionMenu";
import { showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCloseListing } from "./hooks";

/** Returns `showListingMenu`, which offers the seller's actions on a vehicle, and whether its listing `isClosing`. */
export function useListingMenu({ id: vehicleId, active_listing_id: listingId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu, confirmAction } = useActionMenu();
  const closeListing = useCloseListing();
  const { runAction: closeWithStatus, isPending: isClosing } = useAction(async (status) => {
    await closeListing({ listingId, vehicleId, status });
    showToast(t(`listings.close.${status}.done`));
  });

  function buildCloseAction(status, appearance) {
    async function confirmClose() {
      const isConfirmed = await confirmAction({
        title: t(`listings.close.${status}.title`),
        message: t(`listings.close.${status}.message`),
        label: t(`listings.close.${status}.confirm`),
        ...appearance,
      });
      if (isConfirmed) {
        closeWithStatus(status);
      }
    }
    return { label: t(`listings.close.${status}.action`), onPress: confirmClose, ...appearance };
  }

  function showListingMenu() {
    showMenu({
      actions: [
        {
          label: t("listings.edit"),
          icon: "create-outline",
          onPress: () => navigation.navigate("EditListing", { listingId }),
        },
        buildCloseAction("sold", { icon: "checkmark-circle-outline", isDestructive: false }),
        buildCloseAction("withdrawn", { icon: "remove-circle-outline", isDestructive: true }),
      ],
      cancelLabel: t("common.close"),
    });
  }

  return { showListingMenu, isClosing };
}
