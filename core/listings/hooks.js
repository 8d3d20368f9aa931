import { useUnblockedItems } from "@core/friends/relations";
import { buildDocumentQuery, buildPagedQuery } from "@core/lib/queryClient";
import { useSession } from "@core/lib/session";
import { useWrite } from "@core/lib/useWrite";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { closeListing, createListing, fetchListings, updateListing } from "./service";

const INVALIDATED_KEYS = [["listings"], ["vehicles"]];

/** Returns the paged `query` of active listings, and its `items` without those of excluded users. */
export function useListings(filters) {
  const session = useSession();
  const query = useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["listings", "active", filters],
      fetchPage: (cursor) => fetchListings(session, { filters, cursor }),
    }),
  );
  return { query, items: useUnblockedItems(query.data, "seller_id") };
}

export function useListing(listingId) {
  // The cached copy shows at once, but may predate a sale or a change of price.
  return useQuery({ ...buildDocumentQuery(useSession(), "listings", listingId), refetchOnMount: "always" });
}

/** Trusts `vehicle` until its listing is loaded, which may turn out to be sold or hidden. */
export function useIsForSale({ active_listing_id: listingId }) {
  const { data: listing } = useListing(listingId);
  return Boolean(listingId) && (listing === undefined || listing?.status === "active");
}

export function useCreateListing() {
  return useWrite(createListing, INVALIDATED_KEYS);
}

export function useUpdateListing() {
  return useWrite(updateListing, [["listings"]]);
}

export function useCloseListing() {
  return useWrite(closeListing, INVALIDATED_KEYS);
}
