import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { formatCount } from "@core/i18n/format";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GatheringCommune } from "./GatheringCommune";
import { GatheringCover } from "./GatheringCover";
import { GatheringReactions } from "./GatheringReactions";
import { GatheringStatus } from "./GatheringStatus";
import { TypeBadge } from "./TypeBadge";

export const FeaturedGatheringCard = memo(function FeaturedGatheringCard({ gathering }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attendeeCount = gathering.attendee_count;
  return (
    <View style={styles.card}>
      <Touchable onPress={() => navigation.navigate("GatheringDetail", { gatheringId: gathering.id })}>
        <GatheringCover gathering={gathering} rendition="medium" style={styles.cover} />
        <TypeBadge type={gathering.type} style={styles.type} />
        <View style={styles.texts}>
          <Row>
            <View style={styles.flexible}>
              <GatheringStatus gathering={gathering} />
            </View>
            {attendeeCount > 0 && (
              <Text variant="caption" color={colors.textSecondary}>
                {t("gatherings.attendance.count", { count: attendeeCount, value: formatCount(attendeeCount) })}
              </Text>
            )}
          </Row>
          <Text variant="title" numberOfLines={2}>
            {gathering.title}
          </Text>
        </View>
      </Touchable>
      <Row gap={spacing.xs} style={styles.footer}>
        <View style={styles.flexible}>
          <GatheringCommune gathering={gathering} />
        </View>
        <GatheringReactions gathering={gathering} layout="inline" />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: "hidden" },
  cover: { width: "100%", aspectRatio: 2.1 },
  type: { position: "absolute", top: spacing.md, left: spacing.md },
  texts: { gap: 2, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  footer: { marginTop: -spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.xs },
  flexible: { flex: 1 },
});
