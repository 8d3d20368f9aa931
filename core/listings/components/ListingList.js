import { AreaChip } from "@core/areas/components/AreaChip";
import { QueryList } from "@core/components/layout/QueryList";
import { CategoryChips } from "@core/components/ui/CategoryChips";
import { ChipRow } from "@core/components/ui/ChipRow";
import { EmptyState } from "@core/components/ui/EmptyState";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { hasFilters, NO_FILTERS } from "../filters";
import { useListings } from "../hooks";
import { ListingRow, ListingRowsSkeleton } from "./ListingRow";
import { PriceChip } from "./PriceChip";

function renderListing({ item }) {
  return <ListingRow listing={item} />;
}

/** The active listings under their filters. `onChangeFilters` receives the filters that changed. */
export function ListingList({ filters, onChangeFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, items } = useListings(filters);
  const empty = hasFilters(filters) ? (
    <EmptyState
      icon="search"
      title={t("listings.noMatch.title")}
      message={t("listings.noMatch.message")}
      action={{ label: t("common.clearFilters"), onPress: () => onChangeFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      icon="pricetag"
      title={t("listings.empty.title")}
      message={t("listings.empty.message")}
      action={{ label: t("listings.empty.action"), onPress: () => navigation.navigate("Garage") }}
    />
  );

  return (
    <>
      <ChipRow style={styles.filters}>
        <AreaChip area={filters.area} onChange={(area) => onChangeFilters({ area })} />
        <PriceChip range={filters} onChange={onChangeFilters} />
        <CategoryChips category={filters.category} onChange={(category) => onChangeFilters({ category })} />
      </ChipRow>
      {/* The key resets the scroll offset when the filters change. */}
      <QueryList
        key={JSON.stringify(filters)}
        query={query}
        items={items}
        renderItem={renderListing}
        skeleton={<ListingRowsSkeleton />}
        empty={empty}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { marginVertical: 6 },
});
