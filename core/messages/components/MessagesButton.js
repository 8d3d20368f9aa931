import { IconButton } from "@core/components/ui/IconButton";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useUnreadMessageCount } from "../hooks";

export function MessagesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadMessageCount();
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={count > 0 ? `${t("messages.title")}, ${t("messages.unread", { count })}` : t("messages.title")}
      badgeCount={count}
      onPress={() => navigation.navigate("Conversations")}
    />
  );
}
