import { ScrollScreen } from "@core/components/layout/ScrollScreen";
import { Card } from "@core/components/ui/Card";
import { CrossingGuarantees } from "@core/crossings/components/CrossingGuarantees";
import { CrossingStatus } from "@core/crossings/components/CrossingStatus";
import { useExclusionZone } from "@core/crossings/hooks";
import { SettingsGroup } from "@core/settings/components/SettingsGroup";
import { SettingsRow } from "@core/settings/components/SettingsRow";
import { useTranslation } from "react-i18next";

export default function CrossingSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: zone } = useExclusionZone();
  return (
    <ScrollScreen title={t("tabs.Crossings")}>
      <CrossingStatus />
      <Card>
        <SettingsRow
          icon="mdi:shield-home-outline"
          title={t("crossings.zone.title")}
          subtitle={zone ? t("crossings.zone.summary", { value: zone.radiusKm }) : t("crossings.zone.none")}
          onPress={() => navigation.navigate("ExclusionZone")}
        />
      </Card>
      <SettingsGroup title={t("crossings.privacy")}>
        <CrossingGuarantees />
      </SettingsGroup>
    </ScrollScreen>
  );
}
