import { Icon } from "@core/components/ui/Icon";
import { Skeleton } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAddVehicle } from "../hooks";
import { VehicleTile, VehicleTileSkeleton } from "./VehicleTile";

const COLUMN_COUNT = 2;
const GAP = 10;
const SKELETON_TILE_COUNT = 6;

/** The list item that is rendered as the tile for adding a vehicle. */
export const ADD_TILE_ITEM = { id: "_add" };

function AddTile() {
  const { t } = useTranslation();
  const addVehicle = useAddVehicle();
  return (
    <Touchable label={t("vehicles.addVehicle")} onPress={addVehicle} style={styles.addTile}>
      <Icon name="add" size={30} color={colors.accent} />
      <Text variant="strong" color={colors.accent} align="center">
        {t("vehicles.addVehicle")}
      </Text>
    </Touchable>
  );
}

function Cell({ index, style, children }) {
  return (
    <View
      testID="vehicle-cell"
      style={[styles.cell, index % COLUMN_COUNT === 0 ? styles.leftCell : styles.rightCell, style]}
    >
      {children}
    </View>
  );
}

function GridSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (value, index) => (
        <Cell key={index} index={index} style={styles.skeletonCell}>
          <VehicleTileSkeleton />
        </Cell>
      ))}
    </Skeleton>
  );
}

function renderCell({ item, index }) {
  return <Cell index={index}>{item === ADD_TILE_ITEM ? <AddTile /> : <VehicleTile vehicle={item} />}</Cell>;
}

/** Returns the QueryList props that show `items` as a grid of vehicles. */
export function buildVehicleGridProps(items = []) {
  return {
    items,
    // FlashList does not render a cell again when only its index changes, and the index decides its padding.
    extraData: items.map(({ id }) => id).join(),
    numColumns: COLUMN_COUNT,
    renderItem: renderCell,
    skeleton: <GridSkeleton />,
    ItemSeparatorComponent: null,
  };
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: GAP },
  leftCell: { paddingRight: GAP / 2 },
  rightCell: { paddingLeft: GAP / 2 },
  addTile: {
    flexGrow: 1,
    minHeight: 150,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.mapLine,
    borderRadius: radius.card,
  },
  skeleton: { flexDirection: "row", flexWrap: "wrap", gap: 0 },
  skeletonCell: { width: "50%" },
});
