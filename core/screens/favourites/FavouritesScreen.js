import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { FavouriteGatheringList } from "@core/gatherings/components/FavouriteGatheringList";
import { FavouriteVehicleList } from "@core/vehicles/components/FavouriteVehicleList";
import { spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const LISTS_BY_TYPE = {
  gathering_like: FavouriteGatheringList,
  gathering_save: FavouriteGatheringList,
  vehicle_like: FavouriteVehicleList,
};

export default function FavouritesScreen() {
  const { t } = useTranslation();
  const [type, setType] = useState("gathering_save");
  const options = Object.keys(LISTS_BY_TYPE).map((value) => ({ value, label: t(`favourites.${value}.tab`) }));
  const FavouriteList = LISTS_BY_TYPE[type];
  return (
    <Screen>
      <ScreenHeader title={t("favourites.title")} />
      <SegmentedControl options={options} value={type} onChange={setType} style={styles.tabs} />
      <FavouriteList key={type} type={type} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: 10 },
});
