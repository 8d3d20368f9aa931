import { useNavigation } from "@react-navigation/native";
import { radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "../ui/EmptyState";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";
import { QueryFallback } from "./QueryFallback";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

function DocumentSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={210} borderRadius={radius.card} />
      <SkeletonBlock width="70%" height={30} />
      <SkeletonBlock height={170} borderRadius={radius.card} />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
}

/** The whole screen of a document that is loading, failed to load or was removed. */
export function DocumentFallback({ query, skeleton = <DocumentSkeleton />, removedTitle, removedMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <QueryFallback
        query={query}
        skeleton={skeleton}
        empty={
          <EmptyState
            icon="eye-off-outline"
            title={removedTitle}
            message={removedMessage ?? t("states.removedHint")}
            action={{ label: t("states.goBack"), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.lg },
});
