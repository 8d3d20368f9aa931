import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { useIsExcluded } from "@core/friends/relations";
import { GatheringDetail } from "@core/gatherings/components/detail/GatheringDetail";
import { useGathering } from "@core/gatherings/hooks";
import { useTranslation } from "react-i18next";

export default function GatheringDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useGathering(route.params.gatheringId);
  const isExcluded = useIsExcluded(query.data?.organiser_id);
  if (!query.data || isExcluded) {
    return <DocumentFallback query={query} removedTitle={t("gatherings.removed")} />;
  }
  return <GatheringDetail query={query} />;
}
