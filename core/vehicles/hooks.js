import { buildShareUrl } from "@core/lib/links";
import { assertOnline } from "@core/lib/network";
import { buildDocumentQuery } from "@core/lib/queryClient";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { showErrorToast } from "@core/lib/toast";
import { useAction, useWrite } from "@core/lib/useWrite";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { formatVehicleName } from "./format";
import { createVehicle, deleteVehicle, fetchGarage, lookUpPlate, updateVehicle } from "./service";

const DOCUMENT_KEY = ["vehicles", "document"];
const INVALIDATED_KEYS = [["vehicles", "garage"], ["listings"], ["users"]];

export function useVehicle(vehicleId) {
  // The cached copy shows at once, but may predate a sale or reference deleted photos.
  return useQuery({ ...buildDocumentQuery(useSession(), "vehicles", vehicleId), refetchOnMount: "always" });
}

/** Returns the query whose `data` is the vehicles of `userId`. */
export function useGarage(userId, isEnabled = true) {
  const session = useSession();
  return useQuery({
    queryKey: ["vehicles", "garage", userId],
    queryFn: () => fetchGarage(session, userId),
    enabled: isEnabled,
  });
}

export function useCreateVehicle() {
  return useWrite(createVehicle, INVALIDATED_KEYS);
}

export function useUpdateVehicle() {
  return useWrite(updateVehicle, [...INVALIDATED_KEYS, DOCUMENT_KEY]);
}

/** `onDeleted` runs before the cached document is cleared, so that its screen closes without showing it as removed. */
export function useDeleteVehicle(onDeleted) {
  const { queryClient } = useSession();
  const runDelete = useWrite(deleteVehicle, INVALIDATED_KEYS);
  return useAction(async (vehicleId) => {
    await runDelete(vehicleId);
    onDeleted();
    queryClient.setQueryData([...DOCUMENT_KEY, vehicleId], null);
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
