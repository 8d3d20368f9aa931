import { useSession } from "@core/lib/session";
import { EmptyGarage } from "./components/EmptyGarage";
import { VEHICLE_GRID_PROPS } from "./components/VehicleGrid";
import { useGarage } from "./hooks";

/** Returns the QueryList props that show the garage of `userId` on a profile. */
export function useGarageSection(userId, isEnabled) {
  const isOwn = useSession().userId === userId;
  return { ...VEHICLE_GRID_PROPS, query: useGarage(userId, isEnabled), empty: <EmptyGarage isCompact isOwn={isOwn} /> };
}
