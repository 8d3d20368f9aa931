import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** `stepIndex` is the step on display, or null outside onboarding. It is known once `isRestored` is true. */
export function createOnboardingStore({ storage }) {
  const store = createStore(
    persist(
      (setState) => ({
        isRestored: false,
        stepIndex: null,
        setStepIndex(stepIndex) {
          setState({ stepIndex });
        },
        finishOnboarding() {
          setState({ stepIndex: null });
        },
      }),
      {
        name: "onboarding",
        storage: createJSONStorage(() => storage),
        partialize: ({ stepIndex }) => ({ stepIndex }),
        // The returned function also runs after a failed read.
        onRehydrateStorage: () => () => store.setState({ isRestored: true }),
      },
    ),
  );
  return store;
}
