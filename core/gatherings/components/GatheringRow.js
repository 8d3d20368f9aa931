import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { GatheringCommune } from "./GatheringCommune";
import { GatheringCover } from "./GatheringCover";
import { GatheringReactions } from "./GatheringReactions";
import { GatheringStatus } from "./GatheringStatus";

/** A compact card that opens its gathering, after calling `onOpen`. */
export const GatheringRow = memo(function GatheringRow({ gathering, hasReactions = true, onOpen }) {
  const navigation = useNavigation();

  function openGathering() {
    onOpen?.();
    navigation.navigate("GatheringDetail", { gatheringId: gathering.id });
  }

  return (
    <Row gap={0} style={styles.card}>
      <Touchable onPress={openGathering} style={styles.content}>
        <GatheringCover gathering={gathering} style={styles.cover} />
        <View style={styles.texts}>
          <GatheringStatus gathering={gathering} />
          <Text variant="strong" numberOfLines={2}>
            {gathering.title}
          </Text>
          <GatheringCommune gathering={gathering} />
        </View>
      </Touchable>
      <View style={styles.reactions}>
        {hasReactions && <GatheringReactions gathering={gathering} layout="stacked" />}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: 2,
  },
  cover: { width: "31%", aspectRatio: 1, borderRadius: radius.field },
  texts: { flex: 1, gap: 3 },
  reactions: { paddingRight: spacing.xs, paddingTop: spacing.xs },
});
