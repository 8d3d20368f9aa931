import { Card } from "@core/components/ui/Card";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { Text } from "@core/components/ui/Text";
import { formatElapsedTime } from "@core/i18n/format";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { ICONS_BY_REASON } from "../appearance";
import { useHandle } from "../useHandle";
import { ContentCopy } from "./ContentCopy";

export function ReportCard({ report, now }) {
  const { t } = useTranslation();
  const { reason, details, content } = report;
  const handle = useHandle(report.reporter_id);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={ICONS_BY_REASON[reason]} color={colors.danger} />}
        title={t(`moderation.reasons.${reason}`)}
        subtitle={`${handle} · ${formatElapsedTime(report.created_at, now)}`}
      />
      {details !== "" && <Text selectable>{details}</Text>}
      {content && (
        <>
          <Text variant="overline" color={colors.accent}>
            {t("moderation.case.otherVersion")}
          </Text>
          <ContentCopy content={content} />
        </>
      )}
    </Card>
  );
}
