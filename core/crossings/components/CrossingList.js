import { QueryList } from "@core/components/layout/QueryList";
import { Button } from "@core/components/ui/Button";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { assertOnline } from "@core/lib/network";
import { useAction } from "@core/lib/useWrite";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatCrossing } from "../format";
import { useCrossingRows } from "../hooks";
import { AVATAR_SIZE, CrossingCard } from "./CrossingCard";
import { CrossingStatus } from "./CrossingStatus";
import { GroupCard } from "./GroupCard";
import { NoCrossings } from "./NoCrossings";

function MoreMembersButton({ query }) {
  const { t } = useTranslation();
  const { runAction: fetchMembers } = useAction(() => {
    assertOnline();
    return query.fetchNextPage({ throwOnError: true });
  });
  return (
    <Button
      variant="link"
      label={t(query.isError ? "common.retry" : "states.loadMore")}
      isLoading={query.isFetching}
      onPress={fetchMembers}
    />
  );
}

export function CrossingList() {
  const { query, membersQuery, rows, toggleGroup } = useCrossingRows();

  function renderRow({ item: row }) {
    switch (row.type) {
      case "day":
        return (
          <Text variant="overline" role="heading" color={colors.accent} style={styles.day}>
            {row.title}
          </Text>
        );
      case "group":
        return <GroupCard group={row} onPress={() => toggleGroup(row)} />;
      case "member":
        return <CrossingCard userId={row.user_id} style={styles.member} />;
      case "more":
        return <MoreMembersButton query={membersQuery} />;
      default:
        return <CrossingCard userId={row.user_id} subtitle={formatCrossing(row)} />;
    }
  }

  return (
    <QueryList
      query={query}
      items={rows}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      ListHeaderComponent={CrossingStatus}
      ListHeaderComponentStyle={styles.header}
      skeleton={<ListSkeleton isPictureRound pictureSize={AVATAR_SIZE} />}
      empty={<NoCrossings />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10 },
  day: { paddingTop: spacing.sm },
  member: { marginLeft: spacing.lg },
});
