import { assertOwner } from "../lib/assertOwner.js";
import { getVisibleDocument } from "../lib/documents.js";
import { assertListingActive } from "./assertListingActive.js";
import { writeClosedListing } from "./writeClosedListing.js";

export async function closeListing({ db, userId }, { listingId, status }) {
  await db.runTransaction(async (transaction) => {
    const listing = await getVisibleDocument(db.doc(`listings/${listingId}`), transaction);
    assertOwner(listing, "seller_id", userId);
    if (listing.status === status) {
      return;
    }
    assertListingActive(listing);

    writeClosedListing(db, transaction, listing, status);
    transaction.update(db.doc(`vehicles/${listing.vehicle_id}`), { active_listing_id: null });
  });
}
