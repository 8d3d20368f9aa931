import { buildShareUrl } from "@core/lib/links";
import { useServices } from "@core/lib/services";
import { showErrorToast } from "@core/lib/toast";
import { formatShareMessage } from "./format";

/** Returns the actions that hand `gathering` over to another app. */
export function useGatheringSharing(gathering) {
  const { sharing } = useServices();
  return {
    shareGathering: () =>
      sharing
        .shareLink({ message: formatShareMessage(gathering), url: buildShareUrl(`gatherings/${gathering.id}`) })
        .catch(showErrorToast),
    openDirections: () => sharing.openDirections(gathering).catch(showErrorToast),
  };
}
