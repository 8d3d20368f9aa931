import { Badge } from "@core/components/ui/Badge";
import { ListRow } from "@core/components/ui/ListRow";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { formatMileage, formatPrice } from "@core/listings/format";
import { VehiclePhoto } from "@core/vehicles/components/VehiclePhoto";
import { formatVehicleName } from "@core/vehicles/format";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export function PinnedListing({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.push("VehicleDetail", { vehicleId: listing.vehicle_id })} style={styles.bar}>
      <ListRow
        leading={<VehiclePhoto url={listing.vehicle.photo_url} category={listing.category} style={styles.photo} />}
        title={formatVehicleName(listing.vehicle)}
        titleLineCount={1}
        subtitle={formatMileage(listing.mileage_km)}
        trailing={
          listing.status === "active" ? (
            <Text variant="title" color={colors.accent}>
              {formatPrice(listing.price_eur)}
            </Text>
          ) : (
            <Badge
              label={t(`messages.listingStatuses.${listing.status}`)}
              color={colors.textSecondary}
              style={styles.badge}
            />
          )
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  photo: { width: 56, height: 44, borderRadius: radius.field },
  badge: { alignSelf: "center" },
});
