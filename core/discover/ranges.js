// The deck shows each category from the newest vehicle to the oldest, so the swiped vehicles form a few ranges.
//
// A sort key is "<created_at>/<id>": keys compare as strings in the order of the Firestore query.
// A range `{ start, end, expires_at }` holds the keys from `start` included to `end` excluded.
// A list of ranges is sorted from the newest vehicles to the oldest, and its ranges never overlap.
import { DAY_MS } from "@pleins-phares/functions/domain/durations";

const PASS_DURATION_MS = 30 * DAY_MS;
// Keeps the progress document within the size that firestore.rules allows, with the longest ids.
const MAX_RANGE_COUNT = 100;
const TIMESTAMP_DIGIT_COUNT = 13;
const MIN_SORT_KEY = "0000000000000/!";
const MAX_SORT_KEY = "9999999999999/!";

export function getSortKey({ created_at, id }) {
  return `${String(created_at).padStart(TIMESTAMP_DIGIT_COUNT, "0")}/${id}`;
}

export function parseSortKey(sortKey) {
  const [createdAt, id] = sortKey.split("/");
  return { created_at: Number(createdAt), id };
}

// "!" sorts before every character of an id, so no vehicle falls between `vehicle` and this key.
function getSuccessorKey(vehicle) {
  return `${getSortKey(vehicle)}!`;
}

/** Returns the parts of `bounds`, by default every key, that are outside `ranges`, newest first. */
export function listGaps(ranges, bounds = { start: MIN_SORT_KEY, end: MAX_SORT_KEY }) {
  const overlappingRanges = ranges.filter(({ start, end }) => start < bounds.end && end > bounds.start);
  const gapEnds = [bounds.end, ...overlappingRanges.map(({ start }) => start)];
  const gapStarts = [...overlappingRanges.map(({ end }) => end), bounds.start];
  return gapStarts.map((start, index) => ({ start, end: gapEnds[index] })).filter(({ start, end }) => start < end);
}

export function removeExpiredRanges(ranges, now) {
  return ranges.filter((range) => range.expires_at > now);
}

// Past MAX_RANGE_COUNT, the last range absorbs the others: their vehicles come back later, never sooner.
function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    const isContinuation = previous?.start === range.end && previous.expires_at === range.expires_at;
    if (isContinuation || mergedRanges.length === MAX_RANGE_COUNT) {
      previous.start = range.start;
      previous.expires_at = Math.max(previous.expires_at, range.expires_at);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/**
 * Returns `ranges` with every gap filled from `newestVehicle`, the first that the deck fetched, down to the swiped
 * `vehicle`. The vehicles that the deck skipped on the way (own, liked, blocked) are therefore not read again.
 */
export function addSwipe(ranges, { vehicle, newestVehicle, swipedAt }) {
  const deckEnd = getSuccessorKey(newestVehicle);
  // The deck found no vehicle in the gaps above `newestVehicle`: left open, each would cost a query per deck.
  const end = ranges.length > 0 && ranges[0].end > deckEnd ? ranges[0].end : deckEnd;
  // Rounding up to a whole day lets the swipes of one day share a range.
  const expiresAt = Math.ceil((swipedAt + PASS_DURATION_MS) / DAY_MS) * DAY_MS;
  const newRanges = listGaps(ranges, { start: getSortKey(vehicle), end }).map((gap) => ({
    ...gap,
    expires_at: expiresAt,
  }));
  return mergeRanges([...ranges, ...newRanges].sort((first, second) => (first.start < second.start ? 1 : -1)));
}
