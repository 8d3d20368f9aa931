import { QueryFallback } from "@core/components/layout/QueryFallback";
import { EmptyState } from "@core/components/ui/EmptyState";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { useNavigation } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { colors, radius, spacing } from "@themes";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { STACK_OFFSET } from "../useCardMotion";
import { useIsCompactDeck } from "../useIsCompactDeck";

function CardSkeleton() {
  return (
    <Skeleton style={styles.card}>
      <View style={styles.photo} />
      <View style={styles.lines}>
        <SkeletonBlock width="70%" height={28} />
        <SkeletonBlock width="90%" height={20} />
        <SkeletonBlock width="45%" />
      </View>
    </Skeleton>
  );
}

/** Looks for new vehicles when the user comes back to the tab or to the app. */
function DeckEnd({ canUndo, onUndo, onReload }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactDeck();
  useEffect(() => navigation.addListener("focus", onReload), [navigation, onReload]);
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && onReload()), [onReload]);
  return (
    <EmptyState
      isCompact={isCompact}
      icon="mdi:flag-checkered"
      title={t("discover.end.title")}
      message={!isCompact && t("discover.end.message")}
      action={{ label: t("discover.end.reload"), icon: "refresh", isCompact, onPress: onReload }}
      secondaryAction={canUndo && { label: t("discover.undo"), icon: "arrow-undo", isCompact, onPress: onUndo }}
    />
  );
}

/** What a deck without a card shows: its end, or the state of the page that it is waiting for. */
export function DeckFallback({ query, ...endProps }) {
  const isCompact = useIsCompactDeck();
  const { data, hasNextPage, isPaused, isError, error, fetchNextPage } = query;
  const nextPageQuery = { isPaused, isError, error, refetch: fetchNextPage };
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <QueryFallback
        isCompact={isCompact}
        query={data && hasNextPage ? nextPageQuery : query}
        skeleton={<CardSkeleton />}
        empty={<DeckEnd {...endProps} />}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  card: { flex: 1, gap: 0, marginBottom: STACK_OFFSET, borderRadius: radius.sheet, backgroundColor: colors.surface },
  photo: { flex: 1, backgroundColor: colors.surfaceRaised },
  lines: { gap: spacing.lg, padding: spacing.lg },
});
