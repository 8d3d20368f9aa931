import NotificationSettingsScreen from "./NotificationSettingsScreen";
import NotificationsScreen from "./NotificationsScreen";

export const notificationRoutes = [
  { name: "Notifications", component: NotificationsScreen, path: "notifications" },
  { name: "NotificationSettings", component: NotificationSettingsScreen },
];
