import { DepartmentBadge } from "@core/areas/components/DepartmentBadge";
import { Avatar } from "@core/components/ui/Avatar";
import { Badge } from "@core/components/ui/Badge";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { CertifiedBadge } from "@core/profiles/components/CertifiedBadge";
import { useListedProfile } from "@core/profiles/hooks";
import { VehicleFigures } from "@core/vehicles/components/VehicleFigures";
import { VehiclePhoto } from "@core/vehicles/components/VehiclePhoto";
import { formatVehicleName } from "@core/vehicles/format";
import { colors, radius, spacing } from "@themes";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsCompactDeck } from "../useIsCompactDeck";

const MAX_LARGE_NAME_LENGTH = 20;

function OwnerRow({ owner }) {
  const { t } = useTranslation();
  return (
    <Row gap={6}>
      <Avatar user={owner} size={28} />
      <Text variant="caption" numberOfLines={1} style={styles.handle}>
        {owner.handle}
      </Text>
      {owner.certified && <CertifiedBadge />}
      <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.vehicleCount}>
        {`· ${t("discover.vehicleCount", { count: owner.vehicle_count })}`}
      </Text>
      {owner.home_dept && <DepartmentBadge dept={owner.home_dept} />}
    </Row>
  );
}

export const CardContent = memo(function CardContent({ vehicle }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactDeck();
  const owner = useListedProfile(vehicle.owner_id);
  const name = formatVehicleName(vehicle);
  return (
    <View style={styles.content}>
      <View style={styles.photo}>
        <VehiclePhoto
          url={vehicle.photo_urls[0]}
          category={vehicle.category}
          rendition="medium"
          style={StyleSheet.absoluteFill}
        />
        {vehicle.active_listing_id && <Badge label={t("listings.forSale")} />}
      </View>
      <View style={[styles.details, isCompact && styles.compactDetails]}>
        <Row>
          <Text
            variant={isCompact || name.length > MAX_LARGE_NAME_LENGTH ? "title" : "display"}
            numberOfLines={isCompact ? 1 : 2}
            style={styles.name}
          >
            {name}
          </Text>
          <Text variant="overline" color={colors.accent}>
            {vehicle.year}
          </Text>
        </Row>
        {!isCompact && <VehicleFigures vehicle={vehicle} maxCount={3} />}
        {owner && <OwnerRow owner={owner} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, borderRadius: radius.sheet, backgroundColor: colors.surface, overflow: "hidden" },
  photo: { flex: 1, justifyContent: "flex-end", paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  details: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  compactDetails: { gap: 2, paddingTop: spacing.sm },
  name: { flex: 1 },
  handle: { flexShrink: 1 },
  vehicleCount: { flex: 1 },
});
