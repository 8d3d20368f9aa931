import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { NewGatheringForm } from "@core/gatherings/components/form/NewGatheringForm";
import { useGathering } from "@core/gatherings/hooks";
import { useTranslation } from "react-i18next";

export default function DuplicateGatheringScreen({ route }) {
  const { t } = useTranslation();
  const query = useGathering(route.params.gatheringId);
  if (!query.data) {
    return <DocumentFallback query={query} removedTitle={t("gatherings.removed")} />;
  }
  return <NewGatheringForm sourceGathering={query.data} />;
}
