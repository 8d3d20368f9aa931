import { Icon } from "@core/components/ui/Icon";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export function CertifiedBadge() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("common.certified")}>
      <Icon name="mdi:check-decagram" size={16} color={colors.accent} />
    </View>
  );
}
