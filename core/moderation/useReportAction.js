import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

/** Returns the menu action that reports `target`, which is `{ targetType, targetId, ownerId }`. */
export function useReportAction(target) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t(`moderation.report.actions.${target.targetType}`),
    icon: "flag-outline",
    isDestructive: true,
    onPress: () => navigation.navigate("Report", target),
  };
}
