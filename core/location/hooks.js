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
