import { QueryFallback } from "@core/components/layout/QueryFallback";
import { EmptyState } from "@core/components/ui/EmptyState";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { Sheet } from "@core/components/ui/Sheet";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { useGatheringFilters, useUpcomingGatherings } from "@core/gatherings/hooks";
import { useSession } from "@core/lib/session";
import { canFetchNextPage } from "@core/lib/usePageRequest";
import { useFavourites } from "@core/reactions/hooks";
import { useGarage } from "@core/vehicles/hooks";
import { colors, spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { GatheringLinkRow, VehicleLinkRow } from "../StoryLink";

function OptionList({ query, items, renderItem, ...emptyProps }) {
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      contentContainerStyle={styles.list}
      onEndReached={() => canFetchNextPage(query) && query.fetchNextPage()}
      ListEmptyComponent={
        <QueryFallback
          isCompact
          query={query}
          skeleton={<ListSkeleton pictureSize={48} />}
          empty={<EmptyState isCompact {...emptyProps} />}
        />
      }
    />
  );
}

// The user's saved gatherings come first, then the ongoing and upcoming ones of the area chosen on Home.
function GatheringOptions({ onSelect }) {
  const { t } = useTranslation();
  const { area } = useGatheringFilters().filters;
  const { query, items: upcomingGatherings } = useUpcomingGatherings({
    area,
    period: { preset: "all" },
    category: null,
  });
  const savedGatherings = useFavourites("gathering_save")
    .items.filter(({ status }) => status !== "cancelled")
    .sort((first, second) => first.starts_at - second.starts_at);
  const otherGatherings = upcomingGatherings.filter(({ id }) => !savedGatherings.some((saved) => saved.id === id));
  return (
    <OptionList
      query={query}
      items={[...savedGatherings, ...otherGatherings]}
      renderItem={({ item }) => (
        <GatheringLinkRow gathering={item} onPress={() => onSelect({ gatheringId: item.id })} />
      )}
      icon="mdi:map-marker-outline"
      title={t("stories.link.noGatherings")}
      message={t("stories.link.noGatheringsHint")}
    />
  );
}

function VehicleOptions({ onSelect }) {
  const { t } = useTranslation();
  const query = useGarage(useSession().userId);
  return (
    <OptionList
      query={query}
      items={query.data}
      renderItem={({ item }) => <VehicleLinkRow vehicle={item} onPress={() => onSelect({ vehicleId: item.id })} />}
      icon="mdi:garage-open-variant"
      title={t("stories.link.noVehicles")}
      message={t("stories.link.noVehiclesHint")}
    />
  );
}

/** `onSelect` receives `{ gatheringId }` or `{ vehicleId }`. */
export function LinkSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState("gatherings");
  const options = ["gatherings", "vehicles"].map((value) => ({ value, label: t(`stories.link.${value}`) }));
  return (
    <Sheet isTall title={t("stories.link.title")} onClose={onClose}>
      <SegmentedControl options={options} value={tab} onChange={setTab} style={styles.tabs} />
      {tab === "gatherings" ? <GatheringOptions onSelect={onSelect} /> : <VehicleOptions onSelect={onSelect} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { backgroundColor: colors.background },
  list: { gap: spacing.md },
});
