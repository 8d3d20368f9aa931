import { findMessagingRefusal, selectListing } from "../domain/messages.js";
import { getRelation } from "../friends/relations.js";
import { CommandError } from "../lib/CommandError.js";
import { findDocument } from "../lib/documents.js";

/** Refuses unless the caller may write to `recipientId`. Resolves to the listing that the message is about, or null. */
export async function authorizeMessage(context, transaction, { recipientId, requestedListingId, pinnedListingId }) {
  const { db, userId } = context;
  if (recipientId === userId) {
    throw new CommandError("invalid_input", `recipientId ${recipientId} is the caller`);
  }
  const [relation, recipient, requestedListing, pinnedListing] = await Promise.all([
    getRelation(context, recipientId, transaction),
    findDocument(db.doc(`users/${recipientId}`), transaction),
    requestedListingId && findDocument(db.doc(`listings/${requestedListingId}`), transaction),
    pinnedListingId && findDocument(db.doc(`listings/${pinnedListingId}`), transaction),
  ]);
  const listing = selectListing({ recipientId, requestedListing, pinnedListing });
  const reason = findMessagingRefusal({ ...relation, recipient, listing });
  if (reason) {
    throw new CommandError(reason, `userId ${userId} may not write to recipientId ${recipientId}`);
  }
  return listing;
}
