import { QueryList } from "@core/components/layout/QueryList";
import { EmptyState } from "@core/components/ui/EmptyState";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { DecisionRow } from "@core/moderation/components/DecisionRow";
import { ModeratorScreen } from "@core/moderation/components/ModeratorScreen";
import { useDecisions } from "@core/moderation/hooks";
import { useTranslation } from "react-i18next";

function DecisionList() {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useDecisions()}
      renderItem={({ item }) => <DecisionRow decision={item} />}
      skeleton={<ListSkeleton pictureSize={44} />}
      empty={
        <EmptyState icon="mdi:history" title={t("moderation.log.empty")} message={t("moderation.log.emptyHint")} />
      }
    />
  );
}

export default function DecisionLogScreen() {
  const { t } = useTranslation();
  return (
    <ModeratorScreen title={t("moderation.log.title")}>
      <DecisionList />
    </ModeratorScreen>
  );
}
