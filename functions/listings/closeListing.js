import { assertOwner } from "../lib/assertOwner.js";
import { getVisibleDocument } from "../lib/documents.js";
import { deleteRemovedMedia } from "../media/deleteMedia.js";
import { assertListingActive } from "./assertListingActive.js";
import { writeClosedListing } from "./writeClosedListing.js";

export async function closeListing(context, { listingId, status }) {
  const { db, userId } = context;

  const previousUrls = await db.runTransaction(async (transaction) => {
    const listing = await getVisibleDocument(db.doc(`listings/${listingId}`), transaction);
    assertOwner(listing, "seller_id", userId);
    if (listing.status === status) {
      return [];
    }
    assertListingActive(listing);

    writeClosedListing(db, transaction, listing, status);
    transaction.update(db.doc(`vehicles/${listing.vehicle_id}`), { active_listing_id: null });
    return listing.extra_photo_urls;
  });

  await deleteRemovedMedia(context, { previousUrls });
}
