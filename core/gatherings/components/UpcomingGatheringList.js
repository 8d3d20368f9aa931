import { QueryList } from "@core/components/layout/QueryList";
import { Button } from "@core/components/ui/Button";
import { EmptyState } from "@core/components/ui/EmptyState";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { useOwnProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGatheringFilters, useUpcomingGatherings } from "../hooks";
import { useEmptyStateActions } from "../useEmptyStateActions";
import { FeaturedGatheringCard } from "./FeaturedGatheringCard";
import { GatheringFilterBar } from "./GatheringFilterBar";
import { GatheringRow } from "./GatheringRow";
import { UpcomingSkeleton } from "./UpcomingSkeleton";

function renderGathering({ item, index }) {
  return index === 0 ? <FeaturedGatheringCard gathering={item} /> : <GatheringRow gathering={item} />;
}

/** The upcoming gatherings under their title and filters. `header` scrolls with the list, from edge to edge. */
export function UpcomingGatheringList({ header, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOrganiser = useOwnProfile().gathering_count > 0;
  const { filters } = useGatheringFilters();
  const { query, items } = useUpcomingGatherings(filters);
  const { createAction, widenAction } = useEmptyStateActions();

  return (
    <QueryList
      query={query}
      items={items}
      renderItem={renderGathering}
      // FlashList does not render a row again when only its index changes.
      extraData={items[0]?.id}
      getItemType={(item, index) => (index === 0 ? "featured" : "row")}
      onRefresh={onRefresh}
      skeleton={<UpcomingSkeleton />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Row gap={0} style={styles.titleRow}>
            <Text variant="title" role="heading" style={styles.title}>
              {t("gatherings.upcoming")}
            </Text>
            {isOrganiser && (
              <IconButton
                isFilled
                icon="mdi:flag-checkered"
                label={t("gatherings.mine.title")}
                onPress={() => navigation.navigate("MyGatherings")}
                style={styles.ownGatheringsButton}
              />
            )}
            <Button {...createAction} isCompact label={t("gatherings.createShort")} />
          </Row>
          <GatheringFilterBar />
        </View>
      }
      empty={
        <EmptyState
          icon="mdi:map-marker-plus"
          title={t("gatherings.empty.title")}
          message={t("gatherings.empty.message")}
          action={createAction}
          secondaryAction={widenAction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginHorizontal: -spacing.lg, marginBottom: spacing.sm },
  titleRow: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  ownGatheringsButton: { marginRight: spacing.xs },
});
