import { CommandError } from "./CommandError.js";

export function assertOwner(document, ownerField, userId) {
  if (document[ownerField] !== userId) {
    throw new CommandError("not_owner", `userId ${userId} is not the ${ownerField} of document ${document.id}`);
  }
}
