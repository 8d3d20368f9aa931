import OnboardingStepScreen from "./OnboardingStepScreen";

export const onboardingRoutes = [{ name: "OnboardingStep", component: OnboardingStepScreen }];
