import CrossingConsentScreen from "./CrossingConsentScreen";
import CrossingSettingsScreen from "./CrossingSettingsScreen";
import ExclusionZoneScreen from "./ExclusionZoneScreen";

export const crossingRoutes = [
  { name: "CrossingConsent", component: CrossingConsentScreen, isModal: true },
  { name: "CrossingSettings", component: CrossingSettingsScreen },
  { name: "ExclusionZone", component: ExclusionZoneScreen, isModal: true },
];
