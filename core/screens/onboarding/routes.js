import OnboardingStepScreen from "./OnboardingStepScreen";
import ResumeOnboardingScreen from "./ResumeOnboardingScreen";

export const onboardingRoutes = [
  { name: "ResumeOnboarding", component: ResumeOnboardingScreen },
  { name: "OnboardingStep", component: OnboardingStepScreen },
];
