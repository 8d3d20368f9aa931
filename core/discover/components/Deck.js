import { OFFLINE_BANNER_HEIGHT, OfflineBanner } from "@core/components/layout/OfflineBanner";
import { useBottomInset } from "@core/components/layout/useBottomInset";
import { useIsOnline } from "@core/lib/network";
import { spacing } from "@themes";
import { useReducer } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useDeck } from "../hooks";
import { DeckButtons } from "./DeckButtons";
import { DeckFallback } from "./DeckFallback";
import { SwipeCard } from "./SwipeCard";

// Swiped cards stay mounted beside the screen, to slide out and to slide back on undo.
const MOUNTED_SWIPE_COUNT = 2;
// A taller card would crop both ends of a vehicle in a landscape photo.
const MAX_HEIGHT_TO_WINDOW_WIDTH_RATIO = 1.28;

/** Returns the `{ vehicle, state }` of the mounted cards, from the bottom one up. */
function listCards([topVehicle, nextVehicle], swipes) {
  return [
    { vehicle: nextVehicle, state: "next" },
    { vehicle: topVehicle, state: "top" },
    ...swipes
      .slice(-MOUNTED_SWIPE_COUNT)
      .reverse()
      .map(({ vehicle, isLiked }) => ({ vehicle, state: isLiked ? "liked" : "passed" })),
  ].filter(({ vehicle }) => vehicle);
}

function CardStack({ category, onReload }) {
  const { query, vehicles, swipes, swipeVehicle, undoSwipe } = useDeck(category);
  const isOnline = useIsOnline();
  const undoProps = { canUndo: swipes.length > 0, onUndo: undoSwipe };
  const hasCard = vehicles.length > 0;
  const maxHeight = useWindowDimensions().width * MAX_HEIGHT_TO_WINDOW_WIDTH_RATIO;
  const paddingBottom = useBottomInset() + (hasCard && !isOnline ? OFFLINE_BANNER_HEIGHT : 0);
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <View style={[styles.cards, { maxHeight }]}>
        {!hasCard && <DeckFallback query={query} onReload={onReload} {...undoProps} />}
        {listCards(vehicles, swipes).map(({ vehicle, state }) => (
          <SwipeCard
            key={vehicle.id}
            vehicle={vehicle}
            state={state}
            onSwipe={(isLiked) => swipeVehicle(vehicle, isLiked)}
          />
        ))}
      </View>
      {(hasCard || query.isFetching) && <DeckButtons vehicle={vehicles[0]} onSwipe={swipeVehicle} {...undoProps} />}
      {hasCard && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
    </View>
  );
}

/** The swipe deck. It starts again from the saved progress when `category` changes and when the user reloads it. */
export function Deck({ category }) {
  const [reloadCount, reloadDeck] = useReducer((count) => count + 1, 0);
  return <CardStack key={`${category}-${reloadCount}`} category={category} onReload={reloadDeck} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "space-around", gap: spacing.md, paddingTop: spacing.md },
  cards: { flex: 1, marginHorizontal: spacing.lg, zIndex: 1 },
});
