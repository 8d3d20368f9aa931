// The small pieces that gathering rows, cards and the detail screen share.
import { DepartmentBadge } from "@core/areas/components/DepartmentBadge";
import { Badge } from "@core/components/ui/Badge";
import { Photo } from "@core/components/ui/Photo";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { useNow } from "@core/lib/useNow";
import { ReactionButton } from "@core/reactions/components/ReactionButton";
import { getGatheringPhase, isGatheringActive } from "@pleins-phares/functions/domain/gatherings";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getDefaultCover, PHASE_APPEARANCES, TYPE_APPEARANCES } from "../appearance";
import { formatStart } from "../format";

export function GatheringCover({ gathering, ...photoProps }) {
  return <Photo url={gathering.cover_url} fallback={getDefaultCover(gathering)} {...photoProps} />;
}

export function TypeBadge({ type, style }) {
  const { t } = useTranslation();
  const { icon, color } = TYPE_APPEARANCES[type];
  return <Badge label={t(`gatherings.types.${type}`)} icon={icon} color={color} style={style} />;
}

/** The start of an upcoming gathering, or the badge of any other phase. */
export function GatheringStatus({ gathering }) {
  const { t } = useTranslation();
  const phase = getGatheringPhase(gathering, useNow());
  if (phase === "upcoming") {
    return (
      <Text variant="overline" color={colors.accent} numberOfLines={2}>
        {formatStart(gathering)}
      </Text>
    );
  }
  return <Badge label={t(`gatherings.phases.${phase}`)} color={PHASE_APPEARANCES[phase].color} />;
}

export function GatheringCommune({ gathering }) {
  return (
    <Row gap={6} style={styles.shrinkable}>
      <DepartmentBadge dept={gathering.dept} />
      <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.shrinkable}>
        {gathering.commune}
      </Text>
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
});
