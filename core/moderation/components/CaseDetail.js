import { OFFLINE_BANNER_HEIGHT, OfflineBanner } from "@core/components/layout/OfflineBanner";
import { useRefreshControl } from "@core/components/layout/useRefreshControl";
import { Card } from "@core/components/ui/Card";
import { Notice } from "@core/components/ui/Notice";
import { Section } from "@core/components/ui/Section";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { useNow } from "@core/lib/useNow";
import { colors, sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { DECISION_APPEARANCES } from "../appearance";
import { getDecisionKind } from "../decisions";
import { AuthorCard } from "./AuthorCard";
import { CaseActions } from "./CaseActions";
import { ContentCopy } from "./ContentCopy";
import { ReportCard } from "./ReportCard";

const ACTIONS_BY_STATUS = { hidden: "hide", dismissed: "dismiss", restored: "restore" };

function DecisionNotice({ moderationCase }) {
  const { t } = useTranslation();
  const kind = getDecisionKind(ACTIONS_BY_STATUS[moderationCase.status], moderationCase.target_type);
  return (
    <Notice
      title={t(`moderation.decisions.${kind}.done`)}
      message={moderationCase.decision_reason}
      {...DECISION_APPEARANCES[kind]}
    />
  );
}

/** The body and the actions of the case that `query` has loaded. */
export function CaseDetail({ query }) {
  const { t } = useTranslation();
  const now = useNow();
  const refreshControl = useRefreshControl(query);
  const moderationCase = query.data;
  const { target_type: targetType, reports } = moderationCase;
  const isDecidable = moderationCase.status === "open" || !moderationCase.is_target_deleted;

  return (
    <>
      <View style={styles.body}>
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
          {moderationCase.status !== "open" && <DecisionNotice moderationCase={moderationCase} />}
          {moderationCase.is_target_deleted && (
            <Notice
              icon="trash-outline"
              title={t("moderation.case.deleted")}
              message={t("moderation.case.deletedHint")}
            />
          )}
          <Card>
            <Text variant="overline" color={colors.accent}>
              {t("moderation.case.copy", { typeName: t(`moderation.targetTypes.${targetType}`) })}
            </Text>
            <ContentCopy content={moderationCase.content} />
          </Card>
          <AuthorCard userId={moderationCase.owner_id} hasSuspendButton={targetType !== "user"} />
          {query.isPlaceholderData && <ListSkeleton rowCount={2} pictureSize={sizes.touchTarget} />}
          {reports.length > 0 && (
            <Section title={t("moderation.case.reportCount", { count: reports.length })}>
              {reports.map((report) => (
                <ReportCard key={report.id} report={report} now={now} />
              ))}
            </Section>
          )}
        </ScrollView>
        <OfflineBanner updatedAt={query.dataUpdatedAt} />
      </View>
      {isDecidable && !query.isPlaceholderData && <CaseActions moderationCase={moderationCase} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: OFFLINE_BANNER_HEIGHT + spacing.xxl },
});
