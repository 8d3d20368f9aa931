import { useSession } from "@core/lib/session";
import { EmptyGarage } from "./components/EmptyGarage";
import { buildVehicleGridProps } from "./components/VehicleGrid";
import { useGarage } from "./hooks";

/** Returns the QueryList props that show the garage of `userId` on a profile. */
export function useGarageSection(userId, isEnabled) {
  const isOwn = useSession().userId === userId;
  const query = useGarage(userId, isEnabled);
  return { ...buildVehicleGridProps(query.data), query, empty: <EmptyGarage isCompact isOwn={isOwn} /> };
}
