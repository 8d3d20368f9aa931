import { GatheringRow } from "@core/gatherings/components/GatheringRow";
import { useGathering } from "@core/gatherings/hooks";

/** The row of a pin's gathering. It shows the pin's own title and date until the gathering loads, or when offline. */
export function PinRow({ pin, onOpen }) {
  const { data: gathering } = useGathering(pin.id);
  return <GatheringRow gathering={gathering ?? pin} hasReactions={Boolean(gathering)} onOpen={onOpen} />;
}
