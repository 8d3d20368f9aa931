import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const UNFILTERED = { period: { preset: "all" }, category: null };

/** The filters that the list and the map share. A null `area` follows the user's home département. */
export function createFilterStore(session) {
  return createStore(
    persist(() => ({ area: null, ...UNFILTERED }), {
      name: "gatheringFilters",
      storage: createJSONStorage(() => session.storage),
    }),
  );
}
