import { buildAreaFilters } from "@core/areas/areaFilters";
import { buildDocumentQuery, buildPagedQuery, reloadFirstPages, updateCachedDocument } from "@core/lib/queryClient";
import { hasFilters, hasPriceRange } from "./filters";

const PAGE_SIZE = 20;
const LIST_KEY = ["listings", "active"];

/** Fetches a page of active listings: the newest first, or the cheapest first when a price bound is set. */
export function fetchListings({ database }, { filters, cursor }) {
  const { area, category, minPrice, maxPrice } = filters;
  return database.getPage({
    path: "listings",
    filters: [
      ["is_hidden", "==", false],
      ["status", "==", "active"],
      ...buildAreaFilters(area),
      ...(category ? [["category", "==", category]] : []),
      ...(minPrice ? [["price_eur", ">=", minPrice]] : []),
      ...(maxPrice ? [["price_eur", "<=", maxPrice]] : []),
    ],
    order: [hasPriceRange(filters) ? ["price_eur", "asc"] : ["created_at", "desc"]],
    limit: PAGE_SIZE,
    cursor,
  });
}

export function buildListingsQuery(session, filters) {
  return buildPagedQuery({
    queryKey: [...LIST_KEY, filters],
    fetchPage: (cursor) => fetchListings(session, { filters, cursor }),
  });
}

/** Each read also updates the listing's rows, so that a list drops a listing that turns out to be closed or removed. */
export function buildListingQuery(session, listingId) {
  const query = buildDocumentQuery(session, "listings", listingId);
  return {
    ...query,
    async queryFn() {
      const listing = await query.queryFn();
      updateCachedDocument(session.queryClient, "listings", listingId, listing ?? { status: "withdrawn" });
      return listing;
    },
  };
}

/** Fetches a listing again, and restarts the lists at their first page, since it may now match other filters. */
export function reloadListing({ queryClient }, listingId) {
  queryClient.invalidateQueries({ queryKey: ["listings", "document", listingId] });
  reloadFirstPages(queryClient, { queryKey: LIST_KEY });
}

export async function createListing(session, { listingId, vehicleId, listing }) {
  await session.runCommand("createListing", { listingId, vehicleId, listing });
  updateCachedDocument(session.queryClient, "vehicles", vehicleId, { active_listing_id: listingId });
  reloadListing(session, listingId);
}

export async function updateListing(session, { listingId, listing }) {
  await session.runCommand("updateListing", { listingId, listing });
  updateCachedDocument(session.queryClient, "listings", listingId, listing);
  // A new price or département can move the listing into, out of or within a filtered list.
  reloadFirstPages(session.queryClient, {
    queryKey: LIST_KEY,
    predicate: ({ queryKey }) => hasFilters(queryKey.at(-1)),
  });
}

/** `status` is "sold" or "withdrawn". */
export async function closeListing(session, { listingId, vehicleId, status }) {
  await session.runCommand("closeListing", { listingId, status });
  updateCachedDocument(session.queryClient, "listings", listingId, { status });
  updateCachedDocument(session.queryClient, "vehicles", vehicleId, { active_listing_id: null });
}
