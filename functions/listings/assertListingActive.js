import { CommandError } from "../lib/CommandError.js";

export function assertListingActive({ id, status }) {
  if (status !== "active") {
    throw new CommandError("listing_not_active", `listingId ${id} has status ${status}`);
  }
}
