import { useNavigation } from "@react-navigation/native";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useStoryStrip } from "../hooks";
import { StripAction, StripAuthor, StripSkeleton } from "./StripItems";

const INITIAL_ITEM_COUNT = 6;

function StripFooter({ query }) {
  const { t } = useTranslation();
  if (query.isLoading || query.isFetchingNextPage) {
    return <StripSkeleton />;
  }
  return query.isError ? (
    <StripAction
      icon="refresh"
      title={t("stories.strip.reloadShort")}
      label={t("stories.strip.reload")}
      onPress={() => query.refetch()}
    />
  ) : null;
}

export function StoryStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, entries } = useStoryStrip();

  // The user's own stories play apart from everyone else's.
  function openViewer({ author_id: authorId, isOwn }) {
    const authorIds = entries.filter((entry) => entry.isOwn === isOwn).map((entry) => entry.author_id);
    navigation.navigate("StoryViewer", { authorId, authorIds });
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
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()}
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
