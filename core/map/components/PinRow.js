import { GatheringRow } from "@core/gatherings/components/GatheringRow";

/** The row of a pin's `gathering`. It shows the pin's own title and date until the gathering loads, or when offline. */
export function PinRow({ pin, gathering, onOpen }) {
  return <GatheringRow gathering={gathering ?? pin} hasReactions={Boolean(gathering)} onOpen={onOpen} />;
}
