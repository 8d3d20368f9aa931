import { buildShareUrl } from "@core/lib/links";
import { assertOnline } from "@core/lib/network";
import { buildDocumentQuery } from "@core/lib/queryClient";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { showErrorToast } from "@core/lib/toast";
import { useAction, useWrite } from "@core/lib/useWrite";
import { buildVehicleCopy } from "@core/listings/vehicleCopy";
import { useNavigation } from "@react-navigation/native";
import { notifyManager, useQuery } from "@tanstack/react-query";
import { formatVehicleName } from "./format";
import { createVehicle, deleteVehicle, fetchGarage, lookUpPlate, updateVehicle } from "./service";

function getGarageKey(userId) {
  return ["vehicles", "garage", userId];
}

/** Until the vehicle is loaded, the query's placeholder data is the copy that its `listing` holds. */
export function useVehicle(vehicleId, listing) {
  return useQuery({
    ...buildDocumentQuery(useSession(), "vehicles", vehicleId),
    placeholderData: listing ? buildVehicleCopy(listing) : undefined,
    // The cached copy shows at once, but may predate a sale or reference deleted photos.
    refetchOnMount: "always",
  });
}

/** Returns the query whose `data` is the vehicles of `userId`. */
export function useGarage(userId, isEnabled = true) {
  const session = useSession();
  return useQuery({
    queryKey: getGarageKey(userId),
    queryFn: () => fetchGarage(session, userId),
    enabled: isEnabled,
  });
}

export function useCreateVehicle() {
  return useWrite(createVehicle, [getGarageKey(useSession().userId)]);
}

export function useUpdateVehicle() {
  return useWrite(updateVehicle);
}

/**
 * `onDeleted` runs after the garage has rendered without the vehicle and before the cached document is cleared, so that
 * its screen closes on the new garage, without showing the vehicle as removed.
 */
export function useDeleteVehicle(onDeleted) {
  const { queryClient, userId } = useSession();
  const runDelete = useWrite(deleteVehicle, [getGarageKey(userId)]);
  return useAction(async (vehicle) => {
    await runDelete(vehicle);
    notifyManager.schedule(() => {
      onDeleted();
      queryClient.setQueryData(["vehicles", "document", vehicle.id], null);
    });
  });
}

export function useLookUpPlate() {
  return useWrite(lookUpPlate);
}

/** Returns the function that opens the editor for a new vehicle, or reports that there is no connection. */
export function useAddVehicle() {
  const navigation = useNavigation();
  const { runAction } = useAction(() => {
    assertOnline();
    navigation.navigate("CreateVehicle");
  });
  return () => runAction();
}

export function useShareVehicle(vehicle) {
  const { sharing } = useServices();
  return () =>
    sharing
      .shareLink({ message: formatVehicleName(vehicle), url: buildShareUrl(`vehicles/${vehicle.id}`) })
      .catch(showErrorToast);
}
