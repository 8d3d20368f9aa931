import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useServices } from "@core/lib/services";
import { usePermission } from "@core/lib/usePermission";
import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import { useQuery } from "@tanstack/react-query";

const POSITION_STALE_TIME_MS = 5 * MINUTE_MS;

/** Returns the phone's `{ lat, lng }`, or undefined without permission. It never prompts, and is never stored. */
export function usePosition() {
  const { location } = useServices();
  const { isGranted } = usePermission("location");
  const { data: position } = useQuery({
    queryKey: ["position"],
    queryFn: () => location.getPosition(),
    enabled: isGranted,
    staleTime: POSITION_STALE_TIME_MS,
    networkMode: "always",
    meta: { isEphemeral: true },
  });
  return isGranted ? position : undefined;
}

/**
 * Returns the function that asks for the location permission and resolves to whether it is granted.
 * A denial is explained by `message`, or by the map's text without one.
 */
export function useLocationRequest(message) {
  const { explainPermission } = useActionMenu();
  const { requestPermission } = usePermission("location");

  return async function requestLocation() {
    const isGranted = await requestPermission();
    if (!isGranted) {
      explainPermission("location", message);
    }
    return isGranted;
  };
}
