import { Card } from "@core/components/ui/Card";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { moveMask, resizeMask } from "../masks";

const STEP_FRACTION = 0.02;
const CONTROL_ROWS = [
  {
    name: "position",
    transformMask: moveMask,
    buttons: [
      { name: "moveLeft", icon: "arrow-back", delta: { x: -STEP_FRACTION, y: 0 } },
      { name: "moveRight", icon: "arrow-forward", delta: { x: STEP_FRACTION, y: 0 } },
      { name: "moveUp", icon: "arrow-up", delta: { x: 0, y: -STEP_FRACTION } },
      { name: "moveDown", icon: "arrow-down", delta: { x: 0, y: STEP_FRACTION } },
    ],
  },
  {
    name: "size",
    transformMask: resizeMask,
    buttons: [
      { name: "decreaseWidth", icon: "mdi:arrow-collapse-horizontal", delta: { x: -STEP_FRACTION, y: 0 } },
      { name: "increaseWidth", icon: "mdi:arrow-expand-horizontal", delta: { x: STEP_FRACTION, y: 0 } },
      { name: "decreaseHeight", icon: "mdi:arrow-collapse-vertical", delta: { x: 0, y: -STEP_FRACTION } },
      { name: "increaseHeight", icon: "mdi:arrow-expand-vertical", delta: { x: 0, y: STEP_FRACTION } },
    ],
  },
];

/** The button equivalents of dragging and resizing a mask. A press calls `onChange(transformMask, delta)`. */
export function MaskControls({ onChange }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {CONTROL_ROWS.map(({ name: rowName, transformMask, buttons }) => (
        <Row key={rowName} gap={spacing.xs}>
          <Text variant="label" color={colors.textSecondary} style={styles.label}>
            {t(`photos.mask.${rowName}`)}
          </Text>
          {buttons.map(({ name, icon, delta }) => (
            <IconButton
              key={name}
              isFilled
              icon={icon}
              iconSize={20}
              label={t(`photos.mask.${name}`)}
              onPress={() => onChange(transformMask, delta)}
            />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  label: { flex: 1 },
});
