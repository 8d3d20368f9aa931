import { getAreaName } from "@core/areas/area";
import { DepartmentBadge } from "@core/areas/components/DepartmentBadge";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { colors } from "@themes";
import { StyleSheet } from "react-native";

export function DepartmentLabel({ dept }) {
  return (
    <Row gap={6} style={styles.shrinkable}>
      <DepartmentBadge dept={dept} />
      <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.shrinkable}>
        {getAreaName({ dept })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
