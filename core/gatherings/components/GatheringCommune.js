import { DepartmentBadge } from "@core/areas/components/DepartmentBadge";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { usePosition } from "@core/location/hooks";
import { colors } from "@themes";
import { StyleSheet } from "react-native";
import { formatDistance } from "../format";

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
        <Text
          variant="caption"
          color={colors.textSecondary}
          style={styles.distance}
        >{` · ${formatDistance(position, gathering)}`}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  commune: { flexShrink: 1, marginLeft: 6 },
  distance: { flexShrink: 0 },
});
