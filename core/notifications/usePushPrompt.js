import { useSession } from "@core/lib/session";
import { createStore, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

// `dismissedTopics` is null until the stored list is read, so that a dismissed prompt never shows briefly.
function createPromptStore(session) {
  return createStore(
    persist(() => ({ dismissedTopics: null }), {
      name: "pushPrompts",
      storage: createJSONStorage(() => session.storage),
      merge: (storedState) => ({ dismissedTopics: storedState?.dismissedTopics ?? [] }),
    }),
  );
}

/** Remembers, for the account, that the user answered "Not now" to the permission prompt about `topic`. */
export function usePushPrompt(topic) {
  const store = useSession().getStore(createPromptStore);
  const { dismissedTopics } = useStore(store);
  return {
    canPrompt: dismissedTopics !== null && !dismissedTopics.includes(topic),
    dismissPrompt: () => store.setState({ dismissedTopics: [...dismissedTopics, topic] }),
  };
}
