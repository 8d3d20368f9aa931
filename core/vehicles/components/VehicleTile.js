import { Badge } from "@core/components/ui/Badge";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { useSession } from "@core/lib/session";
import { ReactionButton } from "@core/reactions/components/ReactionButton";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatVehicleName, formatVehicleSummary } from "../format";
import { VehiclePhoto } from "./VehiclePhoto";

export function VehicleTile({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  return (
    <View style={styles.tile}>
      <Touchable onPress={() => navigation.push("VehicleDetail", { vehicleId: vehicle.id })}>
        <VehiclePhoto url={vehicle.photo_urls[0]} category={vehicle.category} style={styles.photo} />
        <View style={styles.texts}>
          <Text variant="subtitle" numberOfLines={2}>
            {formatVehicleName(vehicle)}
          </Text>
          <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
            {formatVehicleSummary(vehicle)}
          </Text>
        </View>
        {vehicle.active_listing_id && <Badge label={t("listings.forSale")} style={styles.badge} />}
      </Touchable>
      {vehicle.owner_id !== userId && (
        <View style={styles.like}>
          <ReactionButton type="vehicle_like" target={vehicle} hasCount={false} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colors.surface, overflow: "hidden" },
  photo: { width: "100%", aspectRatio: 4 / 3 },
  badge: { position: "absolute", top: spacing.sm, left: spacing.sm },
  texts: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  like: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceTranslucent,
  },
});
