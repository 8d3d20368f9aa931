import { buildAreaFilters } from "@core/areas/areaFilters";
import { hasPriceRange } from "./filters";

const PAGE_SIZE = 20;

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

export function createListing(session, { listingId, vehicleId, listing }) {
  return session.runCommand("createListing", { listingId, vehicleId, listing });
}

export function updateListing(session, { listingId, listing }) {
  return session.runCommand("updateListing", { listingId, listing });
}

export function closeListing(session, { listingId, status }) {
  return session.runCommand("closeListing", { listingId, status });
}
