import { useSession } from "@core/lib/session";
import { useEffect } from "react";
import { useStore } from "zustand";
import { createOnboardingStore } from "./store";

export function useOnboarding() {
  return useStore(useSession().getStore(createOnboardingStore));
}

/** Returns "restoring", "active" or "inactive". Onboarding starts for an account that this phone saw without a profile. */
export function useOnboardingStatus(isProfileMissing) {
  const { isRestored, stepIndex, setStepIndex } = useOnboarding();

  useEffect(() => {
    if (isRestored && isProfileMissing) {
      setStepIndex(0);
    }
  }, [isRestored, isProfileMissing, setStepIndex]);

  if (!isRestored) {
    return "restoring";
  }
  return stepIndex === null ? "inactive" : "active";
}
