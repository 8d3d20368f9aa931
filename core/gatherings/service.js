import { buildAreaFilters } from "@core/areas/areaFilters";
import { buildDocumentQuery, updateCachedDocument } from "@core/lib/queryClient";
import { fetchProfiles } from "@core/profiles/service";
import { MAX_GATHERING_DURATION_MS } from "@pleins-phares/functions/domain/gatherings";
import { invalidateListsForDepartment, invalidateRemovedGathering } from "./cache";
import { listMatchingTypes, resolveTimeRange } from "./filters";

const PAGE_SIZE = 20;

/** The query of one gathering. Its result also corrects the cached lists, which may predate an edit or a removal. */
export function buildGatheringQuery(session, gatheringId) {
  const documentQuery = buildDocumentQuery(session, "gatherings", gatheringId);
  return {
    ...documentQuery,
    async queryFn() {
      const gathering = await documentQuery.queryFn();
      if (gathering) {
        updateCachedDocument(session.queryClient, "gatherings", gatheringId, gathering);
      } else {
        invalidateRemovedGathering(session, gatheringId);
      }
      return gathering;
    },
  };
}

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

/** Fetches a page of the user's gatherings: soonest first when `period` is "upcoming", latest first when it is "past". */
export function fetchOwnGatherings({ database, userId }, { period, now, cursor }) {
  const isUpcoming = period === "upcoming";
  return database.getPage({
    path: "gatherings",
    filters: [
      ["is_hidden", "==", false],
      ["organiser_id", "==", userId],
      ["ends_at", isUpcoming ? ">" : "<=", new Date(now)],
    ],
    order: [["ends_at", isUpcoming ? "asc" : "desc"]],
    limit: PAGE_SIZE,
    cursor,
  });
}

/** Every gathering of `organiserId`, latest start first, the ended and cancelled ones included. */
export function fetchOrganisedGatherings({ database }, { organiserId, cursor }) {
  return database.getPage({
    path: "gatherings",
    filters: [
      ["is_hidden", "==", false],
      ["organiser_id", "==", organiserId],
    ],
    order: [["starts_at", "desc"]],
    limit: PAGE_SIZE,
    cursor,
  });
}

/** Resolves to the latest active public stories that link to a gathering. */
export async function fetchLinkedStories(session, { gatheringId, now }) {
  const { items } = await session.database.getPage({
    path: "stories",
    filters: [
      ["linked_gathering_id", "==", gatheringId],
      ["audience", "==", "public"],
      ["is_hidden", "==", false],
      ["is_expired", "==", false],
      ["expires_at", ">", new Date(now)],
    ],
    order: [["expires_at", "desc"]],
    limit: PAGE_SIZE,
  });
  const authorIds = items.map((story) => story.author_id);
  const authors = await fetchProfiles(session, authorIds);
  return items.filter((story, index) => authors[index]);
}

export async function createGathering(session, { gatheringId, gathering }) {
  await session.runCommand("createGathering", { gatheringId, gathering });
  invalidateListsForDepartment(session, gathering.dept);
}

export async function createGatheringSeries(session, { gatheringId, gathering, recurrence }) {
  await session.runCommand("createGatheringSeries", { gatheringId, gathering, recurrence });
  invalidateListsForDepartment(session, gathering.dept);
}

// Lists filter and sort by these fields.
function hasListFieldChanged(stored, input) {
  return (
    input.dept !== stored.dept ||
    input.type !== stored.type ||
    Date.parse(input.starts_at) !== stored.starts_at ||
    Date.parse(input.ends_at) !== stored.ends_at
  );
}

export async function updateGathering(session, { storedGathering, gathering }) {
  await session.runCommand("updateGathering", { gatheringId: storedGathering.id, gathering });
  if (hasListFieldChanged(storedGathering, gathering)) {
    invalidateListsForDepartment(session, gathering.dept);
  }
}

export async function cancelGathering(session, { gatheringId, cancellationReason }) {
  await session.runCommand("cancelGathering", { gatheringId, cancellationReason });
  const fields = { status: "cancelled", cancellation_reason: cancellationReason };
  updateCachedDocument(session.queryClient, "gatherings", gatheringId, fields);
}

export function postAnnouncement(session, { gatheringId, announcementId, text }) {
  return session.runCommand("postAnnouncement", { gatheringId, announcementId, text });
}
