import { ListRow } from "@core/components/ui/ListRow";
import { useIsExcluded } from "@core/friends/relations";
import { GatheringCover } from "@core/gatherings/components/GatheringCover";
import { formatStart } from "@core/gatherings/format";
import { useGathering } from "@core/gatherings/hooks";
import { capitalizeText } from "@core/i18n/format";
import { VehiclePhoto } from "@core/vehicles/components/VehiclePhoto";
import { formatVehicleName } from "@core/vehicles/format";
import { useVehicle } from "@core/vehicles/hooks";
import { colors, radius, spacing } from "@themes";
import { StyleSheet } from "react-native";

export function GatheringLinkRow({ gathering, ...rowProps }) {
  return (
    <ListRow
      leading={<GatheringCover gathering={gathering} style={styles.picture} />}
      title={gathering.title}
      titleLineCount={1}
      subtitle={capitalizeText(formatStart(gathering))}
      {...rowProps}
    />
  );
}

export function VehicleLinkRow({ vehicle, ...rowProps }) {
  return (
    <ListRow
      leading={<VehiclePhoto url={vehicle.photo_urls[0]} category={vehicle.category} style={styles.picture} />}
      title={formatVehicleName(vehicle)}
      titleLineCount={1}
      subtitle={String(vehicle.year)}
      {...rowProps}
    />
  );
}

function LinkedGathering({ gatheringId, ...rowProps }) {
  const { data: gathering } = useGathering(gatheringId);
  const isExcluded = useIsExcluded(gathering?.organiser_id);
  return gathering && !isExcluded ? <GatheringLinkRow gathering={gathering} {...rowProps} /> : null;
}

function LinkedVehicle({ vehicleId, ...rowProps }) {
  const { data: vehicle } = useVehicle(vehicleId);
  const isExcluded = useIsExcluded(vehicle?.owner_id);
  return vehicle && !isExcluded ? <VehicleLinkRow vehicle={vehicle} {...rowProps} /> : null;
}

/** The card of a story's linked gathering or vehicle, unless it has been removed. Other props go to ListRow. */
export function StoryLink({ gatheringId, vehicleId, ...rowProps }) {
  if (gatheringId) {
    return <LinkedGathering gatheringId={gatheringId} style={styles.card} {...rowProps} />;
  }
  return vehicleId ? <LinkedVehicle vehicleId={vehicleId} style={styles.card} {...rowProps} /> : null;
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, borderRadius: radius.card, backgroundColor: colors.surfaceTranslucent },
  picture: { width: 48, height: 48, borderRadius: radius.field, overflow: "hidden" },
});
