import { useUnblockedItems } from "@core/friends/relations";
import { useSession } from "@core/lib/session";
import { useWrite } from "@core/lib/useWrite";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { buildListingQuery, buildListingsQuery, closeListing, createListing, updateListing } from "./service";

/** Returns the paged `query` of active listings, and its `items` without those closed since or of excluded users. */
export function useListings(filters) {
  const query = useInfiniteQuery(buildListingsQuery(useSession(), filters));
  return { query, items: useUnblockedItems(query.data, "seller_id").filter(({ status }) => status === "active") };
}

export function useListing(listingId) {
  // The cached copy shows at once, but may predate a sale or a change of price.
  return useQuery({ ...buildListingQuery(useSession(), listingId), refetchOnMount: "always" });
}

export function useCreateListing() {
  return useWrite(createListing);
}

export function useUpdateListing() {
  return useWrite(updateListing);
}

export function useCloseListing() {
  return useWrite(closeListing);
}
