import { Screen } from "@core/components/layout/Screen";
import { CrossingConsent } from "@core/crossings/components/CrossingConsent";
import { DepartmentStep } from "@core/onboarding/components/DepartmentStep";
import { FriendsStep } from "@core/onboarding/components/FriendsStep";
import { StepHeader } from "@core/onboarding/components/StepHeader";
import { VehicleStep } from "@core/onboarding/components/VehicleStep";
import { useOnboarding } from "@core/onboarding/hooks";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

const STEPS = [DepartmentStep, FriendsStep, VehicleStep, CrossingConsent];

export default function OnboardingStepScreen({ navigation, route }) {
  const { stepIndex } = route.params;
  const { setStepIndex, finishOnboarding } = useOnboarding();
  const Step = STEPS[stepIndex];
  useFocusEffect(useCallback(() => setStepIndex(stepIndex), [setStepIndex, stepIndex]));

  function leaveStep() {
    if (stepIndex === STEPS.length - 1) {
      finishOnboarding();
    } else if (navigation.isFocused()) {
      // Without the focus check, a double tap would push the next step twice.
      navigation.push("OnboardingStep", { stepIndex: stepIndex + 1 });
    }
  }

  return (
    <Screen>
      <StepHeader stepIndex={stepIndex} stepCount={STEPS.length} onSkip={leaveStep} />
      <Step onDone={leaveStep} />
    </Screen>
  );
}
