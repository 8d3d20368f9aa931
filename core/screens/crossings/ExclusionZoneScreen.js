import { QueryFallback } from "@core/components/layout/QueryFallback";
import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { ZoneEditor } from "@core/crossings/components/ZoneEditor";
import { useExclusionZone } from "@core/crossings/hooks";
import { useTranslation } from "react-i18next";

export default function ExclusionZoneScreen() {
  const { t } = useTranslation();
  const query = useExclusionZone();
  return (
    <Screen>
      <ScreenHeader isModal title={t("crossings.zone.title")} />
      {query.data === undefined ? <QueryFallback query={query} /> : <ZoneEditor savedZone={query.data} />}
    </Screen>
  );
}
