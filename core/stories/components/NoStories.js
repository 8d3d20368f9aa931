import { EmptyState } from "@core/components/ui/EmptyState";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

export function NoStories({ isOwn, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      isCompact={isCompact}
      icon="aperture-outline"
      title={t("stories.empty.title")}
      message={t(isOwn ? "stories.empty.ownMessage" : "stories.empty.otherMessage")}
      action={isOwn && { label: t("stories.create"), icon: "add", onPress: () => navigation.navigate("CreateStory") }}
    />
  );
}
