import { Button } from "@core/components/ui/Button";
import { Row } from "@core/components/ui/Row";
import { useGathering } from "@core/gatherings/hooks";
import { useGatheringSharing } from "@core/gatherings/useGatheringSharing";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { PinRow } from "./PinRow";

export function PreviewCard({ pin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: gathering } = useGathering(pin.id);
  const { openDirections } = useGatheringSharing(pin);
  return (
    <Animated.View entering={FadeInDown} style={styles.card}>
      <PinRow pin={pin} gathering={gathering} />
      <Row style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="navigate"
          label={t("gatherings.directions")}
          onPress={openDirections}
          style={styles.action}
        />
        <Button
          isCompact
          label={t("map.openGathering")}
          onPress={() => navigation.navigate("GatheringDetail", { gatheringId: pin.id })}
          style={styles.action}
        />
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  actions: { padding: spacing.sm, paddingTop: 0 },
  action: { flex: 1 },
});
