// Progress is `{ car, moto }`: the ranges that the user has swiped in each category.
import { addSwipe, removeExpiredRanges } from "./ranges";

// Corrupt progress restarts the deck, instead of making every load fail.
function parseJson(json) {
  try {
    return JSON.parse(json) ?? {};
  } catch {
    return {};
  }
}

/** Parses the stored JSON, which is undefined before the first swipe, and drops the ranges that have expired. */
export function parseProgress(json, now) {
  const { car = [], moto = [] } = parseJson(json ?? "{}");
  return { car: removeExpiredRanges(car, now), moto: removeExpiredRanges(moto, now) };
}

/** Returns the progress after `swipes`, each `{ vehicle, swipedAt }`, in a deck of `vehicles` that started at `progress`. */
export function computeProgress({ progress, vehicles }, swipes) {
  const nextProgress = { ...progress };
  for (const { vehicle, swipedAt } of swipes) {
    const newestVehicle = vehicles.find(({ category }) => category === vehicle.category);
    nextProgress[vehicle.category] = addSwipe(nextProgress[vehicle.category], { vehicle, newestVehicle, swipedAt });
  }
  return nextProgress;
}
