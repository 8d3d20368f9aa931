import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const UNFILTERED = { period: { preset: "all" }, category: null };

/**
 * The filters that the list and the map share. A null `area` follows the user's home département. A chosen one is
 * stored with the `homeDept` of that moment, and applies until the home département changes.
 */
export function createFilterStore(session) {
  return createStore(
    persist(() => ({ area: null, ...UNFILTERED }), {
      name: "gatheringFilters",
      storage: createJSONStorage(() => session.storage),
    }),
  );
}
