import { Figures } from "@core/components/ui/Figures";
import { Row } from "@core/components/ui/Row";
import { formatCount } from "@core/i18n/format";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GatheringMenuButton } from "./GatheringMenuButton";
import { GatheringRow } from "./GatheringRow";

const COUNT_FIELDS = ["attendee_count", "save_count", "like_count"];

/** A gathering's row for its organiser, with its counts and its menu. */
export function OwnGatheringCard({ gathering }) {
  const { t } = useTranslation();
  const figures = COUNT_FIELDS.map((field) => ({
    value: formatCount(gathering[field]),
    label: t(`gatherings.mine.${field}`, { count: gathering[field] }),
  }));
  return (
    <View style={styles.card}>
      <GatheringRow gathering={gathering} hasReactions={false} />
      <Row style={styles.footer}>
        <Figures figures={figures} style={styles.figures} />
        <GatheringMenuButton gathering={gathering} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  footer: {
    marginHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figures: { flex: 1 },
});
