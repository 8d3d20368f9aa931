import { NO_FILTERS } from "@core/listings/filters";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** `category` filters the deck and the listings, the other `filters` only the listings. */
export function createFilterStore(session) {
  const store = createStore(
    persist(() => ({ filters: NO_FILTERS, isRestored: false }), {
      name: "discoverFilters",
      storage: createJSONStorage(() => session.storage),
      partialize: ({ filters }) => ({ filters }),
      onRehydrateStorage: () => () => store.setState({ isRestored: true }),
    }),
  );
  return store;
}
