import { Screen } from "@core/components/layout/Screen";
import { TabHeader } from "@core/components/layout/TabHeader";
import { IconButton } from "@core/components/ui/IconButton";
import { CrossingList } from "@core/crossings/components/CrossingList";
import { useTranslation } from "react-i18next";

export default function CrossingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("tabs.Crossings")}>
        <IconButton
          isFilled
          icon="mdi:shield-home-outline"
          label={t("crossings.zone.title")}
          onPress={() => navigation.navigate("ExclusionZone")}
        />
      </TabHeader>
      <CrossingList />
    </Screen>
  );
}
