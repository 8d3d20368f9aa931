import { buildAreaFilters } from "@core/areas/areaFilters";
import { MAX_GATHERING_DURATION_MS } from "@pleins-phares/functions/domain/gatherings";
import { listMatchingTypes, resolveTimeRange } from "./filters";

const PAGE_SIZE = 20;

export function fetchUpcomingGatherings({ database }, { filters, now, cursor }) {
  const { fromMs, toMs } = resolveTimeRange(filters, now);
  return database.getPage({
    path: "gatherings",
    filters: [
      ["is_hidden", "==", false],
      ["status", "==", "published"],
      ...buildAreaFilters(filters.area),
      ...(filters.category ? [["type", "in", listMatchingTypes(filters.category)]] : []),
      ["ends_at", ">", new Date(fromMs)],
      // Implied by the filter on ends_at, but it lets the index scan start at the right entry.
      ["starts_at", ">=", new Date(fromMs - MAX_GATHERING_DURATION_MS)],
      ...(Number.isFinite(toMs) ? [["starts_at", "<", new Date(toMs)]] : []),
    ],
    order: [
      ["starts_at", "asc"],
      ["ends_at", "asc"],
    ],
    limit: PAGE_SIZE,
    cursor,
  });
}

export function createGathering(session, { gatheringId, gathering }) {
  return session.runCommand("createGathering", { gatheringId, gathering });
}

export function updateGathering(session, { gatheringId, gathering }) {
  return session.runCommand("updateGathering", { gatheringId, gathering });
}

export function cancelGathering(session, { gatheringId, cancellationReason }) {
  return session.runCommand("cancelGathering", { gatheringId, cancellationReason });
}
