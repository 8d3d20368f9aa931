import { Card } from "@core/components/ui/Card";
import { Section } from "@core/components/ui/Section";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { useSession } from "@core/lib/session";
import { UserRow } from "@core/profiles/components/UserRow";
import { useProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useGarage } from "../hooks";
import { VehicleTile } from "./VehicleTile";

/** The owner of `vehicle`, and their other vehicles. */
export function VehicleOwner({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useSession().userId === vehicle.owner_id;
  const { data: owner, isLoading } = useProfile(vehicle.owner_id);
  const { data: garage = [] } = useGarage(vehicle.owner_id, owner?.vehicle_count > 1);
  const otherVehicles = garage.filter(({ id }) => id !== vehicle.id);

  if (!owner) {
    return isLoading && <ListSkeleton isPictureRound rowCount={1} pictureSize={sizes.button} />;
  }
  return (
    <>
      <Card>
        <UserRow
          user={owner}
          subtitle={isOwn ? undefined : t("vehicles.detail.ownerGarage", { count: owner.vehicle_count })}
          onPress={() => navigation.push("Profile", { userId: owner.id })}
        />
      </Card>
      {otherVehicles.length > 0 && (
        <Section title={t("vehicles.detail.otherVehicles")}>
          <FlatList
            horizontal
            showsHorizontalScrollIndicator={false}
            data={otherVehicles}
            renderItem={({ item }) => (
              <View style={styles.cell}>
                <VehicleTile vehicle={item} />
              </View>
            )}
            style={styles.list}
            contentContainerStyle={styles.listContent}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: 10, paddingHorizontal: spacing.lg },
  cell: { width: 174 },
});
