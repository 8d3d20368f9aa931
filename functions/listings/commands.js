import { HOUR_MS } from "../domain/durations.js";
import { closeListingSchema, createListingSchema, updateListingSchema } from "../domain/schemas/listings.js";
import { closeListing } from "./closeListing.js";
import { createListing } from "./createListing.js";
import { updateListing } from "./updateListing.js";

const rateLimit = { maxCallCount: 30, windowMs: HOUR_MS };

export const listingCommands = {
  createListing: { handler: createListing, schema: createListingSchema, rateLimit },
  updateListing: { handler: updateListing, schema: updateListingSchema, rateLimit },
  closeListing: { handler: closeListing, schema: closeListingSchema, rateLimit },
};
