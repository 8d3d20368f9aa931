import { Card } from "@core/components/ui/Card";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { Text } from "@core/components/ui/Text";
import { formatDateTime } from "@core/i18n/format";
import { useNavigation } from "@react-navigation/native";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { DECISION_APPEARANCES } from "../appearance";
import { getDecisionKind } from "../decisions";
import { useHandle } from "../useHandle";

export function DecisionRow({ decision }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { case_id: caseId, moderator_id: moderatorId, label, reason } = decision;
  const subjectHandle = useHandle(decision.subject_id);
  const moderatorHandle = useHandle(moderatorId);
  const kind = getDecisionKind(decision.action, decision.target_type);
  const date = formatDateTime(decision.created_at, { style: "dayMonth" });
  return (
    <Card>
      <ListRow
        leading={<IconTile {...DECISION_APPEARANCES[kind]} />}
        title={t(`moderation.decisions.${kind}.done`)}
        subtitle={moderatorId ? t("moderation.log.attribution", { date, handle: moderatorHandle }) : date}
        onPress={caseId ? () => navigation.push("ModerationCase", { caseId }) : undefined}
      >
        <Text numberOfLines={1}>{[subjectHandle, label].filter(Boolean).join(" · ")}</Text>
      </ListRow>
      {reason !== "" && <Text color={colors.textSecondary}>{t("moderation.log.quote", { text: reason })}</Text>}
    </Card>
  );
}
