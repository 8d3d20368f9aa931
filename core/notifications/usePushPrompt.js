import { useSession } from "@core/lib/session";
import { createStore, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

function createPromptStore(session) {
  const store = createStore(
    persist(() => ({ dismissedTopics: [], isRestored: false }), {
      name: "pushPrompts",
      storage: createJSONStorage(() => session.storage),
      partialize: ({ dismissedTopics }) => ({ dismissedTopics }),
      onRehydrateStorage: () => () => store.setState({ isRestored: true }),
    }),
  );
  return store;
}

/** Remembers, for the account, that the user answered "Not now" to the permission prompt about `topic`. */
export function usePushPrompt(topic) {
  const store = useSession().getStore(createPromptStore);
  const { dismissedTopics, isRestored } = useStore(store);
  return {
    canPrompt: isRestored && !dismissedTopics.includes(topic),
    dismissPrompt: () => store.setState({ dismissedTopics: [...dismissedTopics, topic] }),
  };
}
