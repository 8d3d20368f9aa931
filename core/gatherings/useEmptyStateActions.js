import { ALL_FRANCE, isAllFrance } from "@core/areas/area";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useGatheringFilters } from "./hooks";
import { UNFILTERED } from "./store";

/** Returns the Button props offered when no gathering matches: `createAction`, and `widenAction` if a filter is set. */
export function useEmptyStateActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filters, setFilters } = useGatheringFilters();

  function buildWidenAction() {
    if (filters.category || filters.period.preset !== "all") {
      return { label: t("common.clearFilters"), onPress: () => setFilters(UNFILTERED) };
    }
    if (!isAllFrance(filters.area)) {
      return { label: t("gatherings.empty.showAllFrance"), onPress: () => setFilters({ area: ALL_FRANCE }) };
    }
    return null;
  }

  return {
    createAction: { label: t("gatherings.create"), icon: "add", onPress: () => navigation.navigate("CreateGathering") },
    widenAction: buildWidenAction(),
  };
}
