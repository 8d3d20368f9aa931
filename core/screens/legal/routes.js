import LegalScreen from "./LegalScreen";

export const legalRoutes = [
  { name: "Terms", component: LegalScreen },
  { name: "PrivacyPolicy", component: LegalScreen },
];
