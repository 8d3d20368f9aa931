import { DepartmentBadge } from "@core/areas/components/DepartmentBadge";
import { Row } from "@core/components/ui/Row";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { VehiclePhoto } from "@core/vehicles/components/VehiclePhoto";
import { formatVehicleName } from "@core/vehicles/format";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatMileage, formatPrice } from "../format";

const SKELETON_ROW_COUNT = 5;

export const ListingRow = memo(function ListingRow({ listing }) {
  const navigation = useNavigation();
  const { vehicle } = listing;
  return (
    <Touchable
      onPress={() => navigation.navigate("VehicleDetail", { vehicleId: listing.vehicle_id, listingId: listing.id })}
      style={styles.card}
    >
      <VehiclePhoto url={vehicle.photo_url} category={listing.category} style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {formatVehicleName(vehicle)}
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {`${vehicle.year} · ${formatMileage(listing.mileage_km)}`}
        </Text>
        <Row style={styles.priceRow}>
          <Text variant="title" color={colors.accent}>
            {formatPrice(listing.price_eur)}
          </Text>
          <DepartmentBadge dept={listing.dept} />
        </Row>
      </View>
    </Touchable>
  );
});

export function ListingRowsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (value, index) => (
        <View key={index} style={styles.card}>
          <SkeletonBlock height="auto" style={styles.photo} />
          <View style={[styles.texts, styles.skeletonLines]}>
            <SkeletonBlock width="85%" height={16} />
            <SkeletonBlock width="55%" height={12} />
            <SkeletonBlock width="45%" height={24} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  photo: { width: "42%", aspectRatio: 4 / 3, borderRadius: radius.field },
  texts: { flex: 1, gap: 2 },
  skeletonLines: { gap: spacing.sm },
  priceRow: { flexWrap: "wrap", justifyContent: "space-between", marginTop: 6 },
});
