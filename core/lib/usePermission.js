import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "./services";

/**
 * Tracks the system permission of `services[serviceName]`, which has `getPermission` and `requestPermission`.
 * It is read again when the app returns to the foreground, since the user may have changed it in Settings.
 */
export function usePermission(serviceName) {
  const service = useServices()[serviceName];
  const queryClient = useQueryClient();
  const queryKey = ["permissions", serviceName];
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => service.getPermission(),
    staleTime: 0,
    networkMode: "always",
    meta: { isEphemeral: true },
  });

  /** Resolves to whether the permission is granted. */
  async function requestPermission() {
    const response = await service.requestPermission();
    queryClient.setQueryData(queryKey, response);
    return response.granted;
  }

  return { isGranted: permission?.granted === true, isDenied: permission?.status === "denied", requestPermission };
}
