import { Screen } from "@core/components/layout/Screen";
import { useOnboarding } from "@core/onboarding/hooks";
import { useEffect } from "react";

/** Replaces itself with a stack of the steps up to the stored one, so that going back works after a restart. */
export default function ResumeOnboardingScreen({ navigation }) {
  const { stepIndex: lastStepIndex } = useOnboarding();

  useEffect(() => {
    const routes = Array.from({ length: lastStepIndex + 1 }, (value, stepIndex) => ({
      name: "OnboardingStep",
      params: { stepIndex },
    }));
    navigation.reset({ index: lastStepIndex, routes });
  }, [navigation, lastStepIndex]);

  return <Screen />;
}
