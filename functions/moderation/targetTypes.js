import { gatheringTarget } from "./targets/gathering.js";
import { listingTarget } from "./targets/listing.js";
import { messageTarget } from "./targets/message.js";
import { storyTarget } from "./targets/story.js";
import { userTarget } from "./targets/user.js";
import { vehicleTarget } from "./targets/vehicle.js";

/**
 * Everything that moderation knows about each reportable type of document:
 * - `ownerField` holds the id of its author.
 * - `getReference(context, { targetId, ownerId })` locates it for a reporter.
 * - `assertVisible(context, target)`, if any, refuses a reporter who is outside its audience.
 * - `selectContent(target)` returns the fields of the copy that a report keeps.
 * - `syncVisibility(context, transaction, target, { reference, reason })` updates the data derived from it when its
 *   `is_hidden` changes. It may read before it writes.
 * - `listDependents(db, targetId)`, if any, returns the `{ targetType, query, concurrency? }` of what is hidden with it.
 */
export const TARGET_TYPES = {
  user: userTarget,
  gathering: gatheringTarget,
  story: storyTarget,
  vehicle: vehicleTarget,
  listing: listingTarget,
  message: messageTarget,
};
