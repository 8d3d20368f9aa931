import { QueryFallback } from "@core/components/layout/QueryFallback";
import { Button } from "@core/components/ui/Button";
import { EmptyState } from "@core/components/ui/EmptyState";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { radius, sizes } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CanvasBottomBar, CanvasTopBar } from "../CanvasBars";
import { SEGMENT_HEIGHT } from "./ProgressSegments";
import { ViewerHeader } from "./ViewerHeader";

/** The viewer while the stories of `authorId` are loading, have failed to load or are gone. */
export function ViewerFallback({ query, authorId, hasNextAuthor, onSkip }) {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton style={styles.content}>
      <SkeletonBlock height="100%" borderRadius={0} />
    </Skeleton>
  );
  const removedState = (
    <EmptyState icon="time-outline" title={t("stories.removed.title")} message={t("stories.removed.message")} />
  );
  return (
    <View style={styles.content}>
      <QueryFallback query={query} skeleton={skeleton} empty={query.isFetching ? skeleton : removedState} />
      <CanvasTopBar>
        <SkeletonBlock height={SEGMENT_HEIGHT} />
        <ViewerHeader authorId={authorId} />
      </CanvasTopBar>
      <CanvasBottomBar>
        {query.isFetching ? (
          <SkeletonBlock height={sizes.field} borderRadius={radius.full} />
        ) : (
          <Button
            variant="secondary"
            label={t(hasNextAuthor ? "stories.viewer.next" : "states.goBack")}
            onPress={onSkip}
          />
        )}
      </CanvasBottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
