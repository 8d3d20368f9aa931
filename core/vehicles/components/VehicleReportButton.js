import { IconButton } from "@core/components/ui/IconButton";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useReportAction } from "@core/moderation/useReportAction";
import { useTranslation } from "react-i18next";

/** The "more" menu of another user's vehicle. */
export function VehicleReportButton({ vehicle }) {
  const { t } = useTranslation();
  const { showMenu } = useActionMenu();
  const { id: vehicleId, owner_id: ownerId, active_listing_id: listingId } = vehicle;
  const listingAction = useReportAction({ targetType: "listing", targetId: listingId, ownerId });
  const vehicleAction = useReportAction({ targetType: "vehicle", targetId: vehicleId, ownerId });
  const actions = [listingId && listingAction, vehicleAction];
  return (
    <IconButton isFilled icon="ellipsis-horizontal" label={t("common.more")} onPress={() => showMenu({ actions })} />
  );
}
