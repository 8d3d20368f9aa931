// The small pieces that gathering rows, cards and the detail screen share.
import { DepartmentBadge } from "@core/areas/components/DepartmentBadge";
import { Badge } from "@core/components/ui/Badge";
import { Photo } from "@core/components/ui/Photo";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { useNow } from "@core/lib/useNow";
import { usePosition } from "@core/location/hooks";
import { ReactionButton } from "@core/reactions/components/ReactionButton";
import { getGatheringPhase, isGatheringActive } from "@pleins-phares/functions/domain/gatherings";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getDefaultCover, PHASE_APPEARANCES, TYPE_APPEARANCES } from "../appearance";
import { formatDistance, formatPostponement, formatStart, formatStartDay } from "../format";

export function GatheringCover({ gathering, ...photoProps }) {
  return <Photo url={gathering.cover_url} fallback={getDefaultCover(gathering)} {...photoProps} />;
}

export function TypeBadge({ type, style }) {
  const { t } = useTranslation();
  const { icon, color } = TYPE_APPEARANCES[type];
  return <Badge label={t(`gatherings.types.${type}`)} icon={icon} color={color} style={style} />;
}

function UpcomingStatus({ gathering }) {
  const { t } = useTranslation();
  if (gathering.original_starts_at) {
    return <Badge label={formatPostponement(gathering)} />;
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

/** The commune, followed by its distance when location is allowed. */
export function GatheringCommune({ gathering }) {
  const position = usePosition();
  return (
    <Row gap={0} style={styles.shrinkable}>
      <DepartmentBadge dept={gathering.dept} />
      <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.commune}>
        {gathering.commune}
      </Text>
      {position && (
        <Text variant="caption" color={colors.textSecondary}>{` · ${formatDistance(position, gathering)}`}</Text>
      )}
    </Row>
  );
}

export function GatheringReactions({ gathering, layout }) {
  const isClosed = !isGatheringActive(gathering, useNow());
  return (
    <>
      <ReactionButton type="gathering_like" target={gathering} layout={layout} isClosed={isClosed} />
      <ReactionButton
        type="gathering_save"
        target={gathering}
        layout={layout}
        isClosed={isClosed}
        hasCount={layout === "tile"}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  wrapping: { flexWrap: "wrap" },
  commune: { flexShrink: 1, marginLeft: 6 },
});
