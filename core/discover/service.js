import { buildRelationsQuery } from "@core/friends/relations";
import { fetchProfiles } from "@core/profiles/service";
import { buildReactionIndexQuery } from "@core/reactions/service";
import { VEHICLE_CATEGORIES } from "@pleins-phares/functions/domain/vehicles";
import { createProgressStore } from "./progressStore";
import { getSortKey, listGaps, parseSortKey } from "./ranges";

const PAGE_SIZE = 20;

/** Resolves to the first `maxCount` `vehicles` inside `gaps`, and to the `gaps` left to read after them. */
async function fetchFromGaps(database, { category, gaps: initialGaps }, maxCount) {
  const vehicles = [];
  let gaps = initialGaps;
  while (gaps.length > 0 && vehicles.length < maxCount) {
    const [{ start, end }, ...olderGaps] = gaps;
    const { items, nextCursor } = await database.getPage({
      path: "vehicles",
      filters: [
        ["is_hidden", "==", false],
        ["category", "==", category],
        ["created_at", ">=", new Date(parseSortKey(start).created_at)],
      ],
      order: [["created_at", "desc"]],
      limit: maxCount - vehicles.length,
      cursor: parseSortKey(end),
    });
    // The filter on created_at also matches the vehicles just outside the gap that share the timestamp of `start`.
    vehicles.push(...items.filter((vehicle) => getSortKey(vehicle) >= start));
    const isGapExhausted = !nextCursor || getSortKey(nextCursor) <= start;
    gaps = isGapExhausted ? olderGaps : [{ start, end: getSortKey(nextCursor) }, ...olderGaps];
  }
  return { category, gaps, vehicles };
}

// The two indexes are loaded before the first card, so that a liked or blocked vehicle never shows briefly.
async function fetchFirstCursor(session, { category: selectedCategory, now }) {
  const [progress] = await Promise.all([
    session.getStore(createProgressStore).loadProgress(now),
    session.queryClient.ensureQueryData(buildReactionIndexQuery(session)),
    session.queryClient.ensureQueryData(buildRelationsQuery(session)),
  ]);
  const categories = selectedCategory ? [selectedCategory] : VEHICLE_CATEGORIES;
  return { progress, scans: categories.map((category) => ({ category, gaps: listGaps(progress[category]) })) };
}

/**
 * Fetches a page of the vehicles that the user has not swiped, newest first, and caches their owners.
 * A null `category` shares the page between both. The page also has the `progress` from which its deck started.
 */
export async function fetchDeckPage(session, { category, now, cursor }) {
  const { progress, scans } = cursor ?? (await fetchFirstCursor(session, { category, now }));
  const results = await Promise.all(
    scans.map((scan) => fetchFromGaps(session.database, scan, PAGE_SIZE / scans.length)),
  );
  const remainingScans = results.map(({ vehicles, ...scan }) => scan).filter(({ gaps }) => gaps.length > 0);
  const pageVehicles = results
    .flatMap(({ vehicles }) => vehicles)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
  const owners = await fetchProfiles(
    session,
    pageVehicles.map((vehicle) => vehicle.owner_id),
  );
  return {
    progress,
    items: pageVehicles.filter((vehicle, index) => owners[index]),
    nextCursor: remainingScans.length > 0 ? { progress, scans: remainingScans } : null,
  };
}
