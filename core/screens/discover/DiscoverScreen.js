import { Screen } from "@core/components/layout/Screen";
import { TabHeader } from "@core/components/layout/TabHeader";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { CategoryFilterButton } from "@core/discover/components/CategoryFilterButton";
import { Deck } from "@core/discover/components/Deck";
import { useDiscoverFilters } from "@core/discover/hooks";
import { ListingList } from "@core/listings/components/ListingList";
import { spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export default function DiscoverScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState("deck");
  const { filters, isRestored, setFilters } = useDiscoverFilters();
  const segmentOptions = [
    { value: "deck", label: t("discover.garages") },
    { value: "listings", label: t("listings.forSale") },
  ];

  return (
    <Screen>
      <TabHeader title={t("tabs.Discover")}>
        <CategoryFilterButton category={filters.category} onChange={(category) => setFilters({ category })} />
      </TabHeader>
      <SegmentedControl options={segmentOptions} value={segment} onChange={setSegment} style={styles.segments} />
      {segment === "deck" && isRestored && <Deck category={filters.category} />}
      {segment === "listings" && <ListingList filters={filters} onChangeFilters={setFilters} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg },
});
