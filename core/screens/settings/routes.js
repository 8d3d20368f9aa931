import ChangePasswordScreen from "./ChangePasswordScreen";
import CreditsScreen from "./CreditsScreen";
import SettingsScreen from "./SettingsScreen";

export const settingsRoutes = [
  { name: "Settings", component: SettingsScreen, path: "settings" },
  { name: "ChangePassword", component: ChangePasswordScreen },
  { name: "Credits", component: CreditsScreen },
];
