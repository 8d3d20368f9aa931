import { BackButton } from "@core/components/layout/BackButton";
import { QueryFallback } from "@core/components/layout/QueryFallback";
import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { useBottomInset } from "@core/components/layout/useBottomInset";
import { Button } from "@core/components/ui/Button";
import { EmptyState } from "@core/components/ui/EmptyState";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { radius } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** The viewer while an author's stories are loading, have failed to load or are gone. */
export function ViewerFallback({ query, onSkip }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const skeleton = (
    <Skeleton style={styles.content}>
      <SkeletonBlock height="100%" borderRadius={radius.card} />
    </Skeleton>
  );
  const removedState = (
    <EmptyState icon="time-outline" title={t("stories.removed.title")} message={t("stories.removed.message")} />
  );
  return (
    <Screen>
      <ScreenHeader leading={null} trailing={<BackButton isModal />} />
      <View style={[styles.content, { paddingBottom }]}>
        <QueryFallback query={query} skeleton={skeleton} empty={query.isFetching ? skeleton : removedState} />
        {onSkip && !query.isFetching && <Button variant="link" label={t("stories.viewer.next")} onPress={onSkip} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
