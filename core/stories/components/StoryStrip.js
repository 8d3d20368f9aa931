import { canFetchNextPage } from "@core/lib/usePageRequest";
import { useNavigation } from "@react-navigation/native";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useRefreshStories } from "../hooks";
import { useStoryStrip } from "../stripHooks";
import { StripAction, StripAuthor, StripSkeleton } from "./StripItems";

const INITIAL_ITEM_COUNT = 6;

function StripFooter({ query }) {
  const { t } = useTranslation();
  const refreshStories = useRefreshStories();
  if (query.isLoading || query.isFetchingNextPage) {
    return <StripSkeleton />;
  }
  return query.isError ? (
    <StripAction
      icon="refresh"
      title={t("stories.strip.reloadShort")}
      label={t("stories.strip.reload")}
      onPress={refreshStories}
    />
  ) : null;
}

export function StoryStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, entries } = useStoryStrip();

  // The user's own stories play apart from everyone else's.
  function openViewer({ author_id: authorId, isOwn }) {
    navigation.navigate("StoryViewer", { authorId, followsStrip: !isOwn });
  }

  return (
    <FlatList
      horizontal
      aria-label={t("stories.strip.label")}
      aria-busy={query.isFetching}
      data={entries}
      initialNumToRender={INITIAL_ITEM_COUNT}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <StripAuthor entry={item} onPress={() => openViewer(item)} />}
      onEndReached={() => canFetchNextPage(query) && query.fetchNextPage()}
      onEndReachedThreshold={0.25}
      ListHeaderComponent={
        <StripAction
          icon="add"
          title={t("stories.strip.add")}
          label={t("stories.create")}
          onPress={() => navigation.navigate("CreateStory")}
        />
      }
      ListFooterComponent={<StripFooter query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
