import { Badge } from "@core/components/ui/Badge";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { useNow } from "@core/lib/useNow";
import { getGatheringPhase } from "@pleins-phares/functions/domain/gatherings";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PHASE_APPEARANCES } from "../appearance";
import { formatRescheduledStart, formatStart, formatStartDay } from "../format";

function UpcomingStatus({ gathering }) {
  const { t } = useTranslation();
  if (gathering.original_starts_at) {
    return <Badge label={formatRescheduledStart(gathering)} />;
  }
  return (
    <>
      {gathering.is_moved && <Badge label={t("gatherings.changes.moved")} />}
      <Text variant="overline" color={colors.accent} numberOfLines={2}>
        {formatStart(gathering)}
      </Text>
    </>
  );
}

/** The start of an upcoming gathering, or the badge of any other phase. */
export function GatheringStatus({ gathering }) {
  const { t } = useTranslation();
  const phase = getGatheringPhase(gathering, useNow());
  if (phase === "upcoming") {
    return <UpcomingStatus gathering={gathering} />;
  }
  return (
    <Row gap={6} style={styles.wrapping}>
      <Badge label={t(`gatherings.phases.${phase}`)} color={PHASE_APPEARANCES[phase].color} />
      {phase !== "ongoing" && (
        <Text variant="overline" color={colors.textSecondary}>
          {formatStartDay(gathering)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: "wrap" },
});
