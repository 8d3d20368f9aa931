import { useIsOnline } from "@core/lib/network";
import { canFetchNextPage, usePageRequest } from "@core/lib/usePageRequest";
import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { colors, spacing } from "@themes";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "../ui/Button";
import { ListSkeleton } from "../ui/Skeleton";
import { OFFLINE_BANNER_HEIGHT, OfflineBanner } from "./OfflineBanner";
import { QueryFallback } from "./QueryFallback";
import { useBottomInset } from "./useBottomInset";
import { useRefreshControl } from "./useRefreshControl";

const MIN_SCROLLABLE_ITEM_COUNT = 8;

function Separator() {
  return <View style={styles.separator} />;
}

function ListFooter({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.accent} aria-label={t("common.loading")} style={styles.footer} />;
  }
  return query.isFetchNextPageError ? (
    <Button variant="link" icon="refresh" label={t("states.loadMore")} onPress={() => query.fetchNextPage()} />
  ) : null;
}

/**
 * The list of a plain or paged `query`, with every state, pull to refresh, infinite scroll and the offline banner.
 * `items` replaces `query.data` when the device filters or groups it. Other props go to FlashList.
 */
export function QueryList({
  query,
  items = query.data ?? [],
  skeleton = <ListSkeleton />,
  empty,
  isFallbackCentered = true,
  onRefresh,
  ...listProps
}) {
  const listRef = useRef(null);
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset() + (isOnline ? 0 : OFFLINE_BANNER_HEIGHT);
  const flexGrow = isFallbackCentered && items.length === 0 ? 1 : 0;
  const refreshControl = useRefreshControl(query, onRefresh);
  useScrollToTop(listRef);

  // Filtering on the device can leave too few rows for the user to scroll to the end of the list.
  usePageRequest(query, items.length < MIN_SCROLLABLE_ITEM_COUNT);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        contentContainerStyle={{ flexGrow, paddingHorizontal: spacing.lg, paddingBottom }}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <QueryFallback query={query} skeleton={skeleton} empty={query.isFetchingNextPage ? null : empty} />
        }
        ListFooterComponent={<ListFooter query={query} />}
        refreshControl={refreshControl}
        onEndReached={() => canFetchNextPage(query) && query.fetchNextPage()}
        // Enabled, it would keep a row inserted at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...listProps}
      />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  separator: { height: 10 },
  footer: { padding: spacing.lg },
});
