import { QueryFallback } from "@core/components/layout/QueryFallback";
import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { NoStories } from "@core/stories/components/NoStories";
import { StoryCarouselSkeleton } from "@core/stories/components/stats/StoryCarousel";
import { StoryStats } from "@core/stories/components/stats/StoryStats";
import { useStoryArchive } from "@core/stories/hooks";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function StoryStatsScreen({ route }) {
  const { t } = useTranslation();
  const query = useStoryArchive();
  if (query.data?.length > 0) {
    return <StoryStats archiveQuery={query} initialStoryId={route.params.storyId} />;
  }
  const skeleton = (
    <View style={styles.skeleton}>
      <StoryCarouselSkeleton />
      <ListSkeleton pictureSize={44} isPictureRound />
    </View>
  );
  return (
    <Screen>
      <ScreenHeader isModal title={t("stories.stats.title")} />
      <QueryFallback query={query} skeleton={skeleton} empty={query.isFetching ? skeleton : <NoStories isOwn />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
