import { QueryList } from "@core/components/layout/QueryList";
import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { IconButton } from "@core/components/ui/IconButton";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { Notice } from "@core/components/ui/Notice";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { usePageRequest } from "@core/lib/usePageRequest";
import { spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStoryViews } from "../../hooks";
import { useStoryDeletion } from "../../useStoryDeletion";
import { StoryCarousel } from "./StoryCarousel";
import { StoryFigures } from "./StoryFigures";
import { ViewerRow } from "./ViewerRow";

function renderView({ item }) {
  return <ViewerRow view={item} />;
}

/** The stats of one story of `archiveQuery`, which holds at least one. The newest replaces a story that is gone. */
export function StoryStats({ archiveQuery, initialStoryId }) {
  const { t } = useTranslation();
  const stories = archiveQuery.data;
  const [selectedId, setSelectedId] = useState(initialStoryId);
  const story = stories.find(({ id }) => id === selectedId) ?? stories[0];
  const isSelectionRemoved = story.id !== selectedId && !archiveQuery.isFetching;
  const { query, items } = useStoryViews(story.id);
  const { deleteAction, isDeleting } = useStoryDeletion(story.id, () =>
    setSelectedId(stories.find((other) => other !== story)?.id),
  );

  // A link can name a story of any page.
  const needsNextPage = story.id !== selectedId || story === stories.at(-1);
  usePageRequest(archiveQuery, needsNextPage);

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t("stories.stats.title")}
        trailing={
          <IconButton
            icon={deleteAction.icon}
            iconSize={22}
            label={deleteAction.label}
            disabled={isDeleting}
            onPress={() => deleteAction.onPress()}
          />
        }
      />
      <QueryList
        query={query}
        items={items}
        renderItem={renderView}
        isFallbackCentered={false}
        onRefresh={archiveQuery.refetch}
        ListHeaderComponent={
          <View style={styles.header}>
            {isSelectionRemoved && !isDeleting && (
              <Notice icon="time-outline" title={t("stories.removed.title")} message={t("stories.stats.newestShown")} />
            )}
            <View style={styles.carousel}>
              <StoryCarousel stories={stories} selectedIndex={stories.indexOf(story)} onSelect={setSelectedId} />
            </View>
            <StoryFigures story={story} />
            <Text variant="title" role="heading">
              {t("stories.stats.seenBy")}
            </Text>
          </View>
        }
        skeleton={<ListSkeleton rowCount={4} pictureSize={44} isPictureRound />}
        empty={
          <ListRow
            leading={<IconTile icon="eye-outline" />}
            title={t("stories.stats.noViews")}
            subtitle={t("stories.stats.noViewsHint")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  carousel: { marginHorizontal: -spacing.lg },
});
