import { EmptyState } from "@core/components/ui/EmptyState";
import { usePermission } from "@core/lib/usePermission";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCrossingsConsent } from "../hooks";

export function NoCrossings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, isEnabled } = useCrossingsConsent();
  const { isDenied } = usePermission("location");
  const canEnable = query.data !== undefined && !isEnabled && !isDenied;
  return (
    <EmptyState
      icon="mdi:radar"
      title={t("crossings.empty.title")}
      message={t("crossings.empty.message")}
      action={canEnable && { label: t("crossings.enable"), onPress: () => navigation.navigate("CrossingConsent") }}
    />
  );
}
