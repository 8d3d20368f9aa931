import { IconButton } from "@core/components/ui/IconButton";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useUnreadNotificationCount } from "../hooks";

export function NotificationsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t("notifications.unreadLabel", { count }) : t("notifications.title")}
      badgeCount={count}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
