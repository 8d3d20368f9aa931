import { IntroPage } from "@core/components/layout/IntroPage";
import { Card } from "@core/components/ui/Card";
import { FeatureList } from "@core/components/ui/FeatureList";
import { ListRow } from "@core/components/ui/ListRow";
import { useSession } from "@core/lib/session";
import { VehiclePhoto } from "@core/vehicles/components/VehiclePhoto";
import { formatVehicleName, formatVehicleSummary } from "@core/vehicles/format";
import { useAddVehicle, useGarage } from "@core/vehicles/hooks";
import { useNavigation } from "@react-navigation/native";
import { radius } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const ICONS_BY_KEY = { plate: "flash-outline", figures: "speedometer-outline", likes: "heart-outline" };

function VehicleCard({ vehicle }) {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        leading={<VehiclePhoto url={vehicle.photo_urls[0]} category={vehicle.category} style={styles.photo} />}
        title={formatVehicleName(vehicle)}
        subtitle={formatVehicleSummary(vehicle)}
        onPress={() => navigation.navigate("EditVehicle", { vehicleId: vehicle.id })}
      />
    </Card>
  );
}

export function VehicleStep({ onDone }) {
  const { t } = useTranslation();
  const addVehicle = useAddVehicle();
  const { data: vehicles = [] } = useGarage(useSession().userId);

  if (vehicles.length === 0) {
    return (
      <IntroPage
        icon="mdi:garage-open-variant"
        title={t("onboarding.vehicle.title")}
        action={{ label: t("vehicles.addVehicle"), icon: "add", onPress: addVehicle }}
        secondaryAction={{ label: t("common.later"), onPress: onDone }}
      >
        <FeatureList textKey="onboarding.vehicle.features" iconsByKey={ICONS_BY_KEY} />
      </IntroPage>
    );
  }
  return (
    <IntroPage
      icon="mdi:check-bold"
      title={t("onboarding.vehicle.addedTitle")}
      action={{ label: t("common.continue"), onPress: onDone }}
      secondaryAction={{ label: t("onboarding.vehicle.addAnother"), onPress: addVehicle }}
    >
      {vehicles.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} />
      ))}
    </IntroPage>
  );
}

const styles = StyleSheet.create({
  photo: { width: 96, height: 72, borderRadius: radius.field },
});
