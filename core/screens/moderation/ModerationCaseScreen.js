import { QueryFallback } from "@core/components/layout/QueryFallback";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { CaseDetail } from "@core/moderation/components/CaseDetail";
import { ModeratorScreen } from "@core/moderation/components/ModeratorScreen";
import { useCaseDetail } from "@core/moderation/hooks";
import { radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

function CaseContent({ caseId }) {
  const query = useCaseDetail(caseId);
  if (query.data) {
    return <CaseDetail query={query} />;
  }
  return (
    <QueryFallback
      query={query}
      skeleton={
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={340} borderRadius={radius.card} />
          <SkeletonBlock height={120} borderRadius={radius.card} />
        </Skeleton>
      }
    />
  );
}

export default function ModerationCaseScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ModeratorScreen title={t("moderation.case.title")}>
      <CaseContent caseId={route.params.caseId} />
    </ModeratorScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.lg },
});
