import { QueryList } from "@core/components/layout/QueryList";
import { Screen } from "@core/components/layout/Screen";
import { TabHeader } from "@core/components/layout/TabHeader";
import { useSession } from "@core/lib/session";
import { AddVehicleButton } from "@core/vehicles/components/AddVehicleButton";
import { EmptyGarage } from "@core/vehicles/components/EmptyGarage";
import { GarageTotals } from "@core/vehicles/components/GarageTotals";
import { ADD_TILE_ITEM, buildVehicleGridProps } from "@core/vehicles/components/VehicleGrid";
import { useGarage } from "@core/vehicles/hooks";
import { useTranslation } from "react-i18next";

export default function GarageScreen() {
  const { t } = useTranslation();
  const query = useGarage(useSession().userId);
  const vehicles = query.data ?? [];
  const hasVehicles = vehicles.length > 0;
  return (
    <Screen>
      <TabHeader title={t("vehicles.garage.title")}>
        <AddVehicleButton />
      </TabHeader>
      <QueryList
        {...buildVehicleGridProps(hasVehicles ? [...vehicles, ADD_TILE_ITEM] : [])}
        query={query}
        ListHeaderComponent={hasVehicles ? <GarageTotals vehicles={vehicles} /> : null}
        empty={<EmptyGarage isOwn />}
      />
    </Screen>
  );
}
