import { assertOwner } from "../lib/assertOwner.js";
import { getVisibleDocument } from "../lib/documents.js";
import { deleteRemovedMedia } from "../media/deleteMedia.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { assertListingActive } from "./assertListingActive.js";
import { buildListingFields } from "./listingFields.js";

export async function updateListing(context, { listingId, listing: input }) {
  const { db, userId } = context;
  const reference = db.doc(`listings/${listingId}`);
  const nextUrls = input.extra_photo_urls;

  const previousUrls = await db.runTransaction(async (transaction) => {
    const listing = await getVisibleDocument(reference, transaction);
    assertOwner(listing, "seller_id", userId);
    assertListingActive(listing);
    await getOwnMedia(context, transaction, { kind: "vehicle_photo", urls: nextUrls });

    transaction.update(reference, buildListingFields(input));
    updateMediaReferences(db, transaction, { reference, previousUrls: listing.extra_photo_urls, nextUrls });
    return listing.extra_photo_urls;
  });

  await deleteRemovedMedia(context, { previousUrls, nextUrls });
}
