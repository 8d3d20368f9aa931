import { QueryList } from "@core/components/layout/QueryList";
import { EmptyState } from "@core/components/ui/EmptyState";
import { useFavourites } from "@core/reactions/hooks";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { buildVehicleGridProps } from "./VehicleGrid";

export function FavouriteVehicleList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, items } = useFavourites("vehicle_like");
  return (
    <QueryList
      {...buildVehicleGridProps(items)}
      query={query}
      empty={
        <EmptyState
          icon="mdi:car-sports"
          title={t("favourites.vehicle_like.emptyTitle")}
          message={t("favourites.vehicle_like.emptyMessage")}
          action={{
            label: t("favourites.vehicle_like.browse"),
            onPress: () => navigation.popTo("Tabs", { screen: "Discover" }),
          }}
        />
      }
    />
  );
}
