import { Icon } from "@core/components/ui/Icon";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAddVehicle } from "../hooks";
import { VehicleTile } from "./VehicleTile";

const COLUMN_COUNT = 2;
const GAP = 10;
const TILE_HEIGHT = 190;
const SKELETON_ROW_COUNT = 3;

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

function GridSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (value, index) => (
        <View key={index} style={styles.skeletonRow}>
          <SkeletonBlock height={TILE_HEIGHT} borderRadius={radius.card} style={styles.skeletonTile} />
          <SkeletonBlock height={TILE_HEIGHT} borderRadius={radius.card} style={styles.skeletonTile} />
        </View>
      ))}
    </Skeleton>
  );
}

function renderCell({ item, index }) {
  return (
    <View style={[styles.cell, index % COLUMN_COUNT === 0 ? styles.leftCell : styles.rightCell]}>
      {item === ADD_TILE_ITEM ? <AddTile /> : <VehicleTile vehicle={item} />}
    </View>
  );
}

/** The QueryList props that show vehicles as a grid. */
export const VEHICLE_GRID_PROPS = {
  numColumns: COLUMN_COUNT,
  renderItem: renderCell,
  skeleton: <GridSkeleton />,
  ItemSeparatorComponent: null,
};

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
  skeletonRow: { flexDirection: "row", gap: GAP },
  skeletonTile: { flex: 1 },
});
