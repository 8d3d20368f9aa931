import { Badge } from "@core/components/ui/Badge";
import { SkeletonBlock } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { useSession } from "@core/lib/session";
import { ReactionButton } from "@core/reactions/components/ReactionButton";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatVehicleSummary } from "../format";
import { VehiclePhoto } from "./VehiclePhoto";

const MAX_OVERLINE_LENGTH = 16;

// A make that would wrap as an overline runs into the model instead.
function TileName({ make, model }) {
  return (
    <Text variant="subtitle" numberOfLines={3}>
      {make.length > MAX_OVERLINE_LENGTH ? (
        `${make} `
      ) : (
        <Text variant="overline" color={colors.textSecondary}>{`${make}\n`}</Text>
      )}
      {model}
    </Text>
  );
}

export function VehicleTile({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  return (
    <View style={styles.tile}>
      <Touchable onPress={() => navigation.push("VehicleDetail", { vehicleId: vehicle.id })}>
        <VehiclePhoto url={vehicle.photo_urls[0]} category={vehicle.category} style={styles.photo} />
        <View style={styles.texts}>
          <TileName make={vehicle.make} model={vehicle.model} />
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

export function VehicleTileSkeleton() {
  return (
    <View style={styles.tile}>
      <SkeletonBlock height="auto" borderRadius={0} style={styles.photo} />
      <View style={[styles.texts, styles.skeletonLines]}>
        <SkeletonBlock width="40%" height={12} />
        <SkeletonBlock width="85%" height={18} />
        <SkeletonBlock width="55%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colors.surface, overflow: "hidden" },
  photo: { width: "100%", aspectRatio: 4 / 3 },
  badge: { position: "absolute", top: spacing.sm, left: spacing.sm },
  texts: { paddingHorizontal: spacing.md, paddingTop: 6, paddingBottom: 10 },
  skeletonLines: { gap: spacing.sm, paddingTop: spacing.md },
  like: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceTranslucent,
  },
});
