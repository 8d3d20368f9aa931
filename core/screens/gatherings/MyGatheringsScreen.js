import { QueryList } from "@core/components/layout/QueryList";
import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { EmptyState } from "@core/components/ui/EmptyState";
import { IconButton } from "@core/components/ui/IconButton";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { OwnGatheringCard } from "@core/gatherings/components/OwnGatheringCard";
import { useOwnGatherings } from "@core/gatherings/hooks";
import { useEmptyStateActions } from "@core/gatherings/useEmptyStateActions";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const PERIODS = ["upcoming", "past"];

export default function MyGatheringsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const period = route.params?.period ?? "upcoming";
  const query = useOwnGatherings(period);
  const { createAction } = useEmptyStateActions();
  return (
    <Screen>
      <ScreenHeader title={t("gatherings.mine.title")} trailing={<IconButton {...createAction} />} />
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`gatherings.mine.${value}.tab`) }))}
        value={period}
        onChange={(value) => navigation.setParams({ period: value })}
        style={styles.tabs}
      />
      <QueryList
        key={period}
        query={query}
        renderItem={({ item }) => <OwnGatheringCard gathering={item} />}
        empty={
          <EmptyState
            icon="mdi:flag-checkered"
            title={t(`gatherings.mine.${period}.emptyTitle`)}
            message={t(`gatherings.mine.${period}.emptyMessage`)}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: 10 },
});
