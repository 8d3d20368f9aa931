import { accountCommands } from "./account/commands.js";
import { crossingCommands } from "./crossings/commands.js";
import { friendCommands } from "./friends/commands.js";
import { gatheringCommands } from "./gatherings/commands.js";
import { listingCommands } from "./listings/commands.js";
import { uploadCommands } from "./media/commands.js";
import { messageCommands } from "./messages/commands.js";
import { moderationCommands } from "./moderation/commands.js";
import { notificationCommands } from "./notifications/commands.js";
import { profileCommands } from "./profiles/commands.js";
import { reactionCommands } from "./reactions/commands.js";
import { storyCommands } from "./stories/commands.js";
import { vehicleCommands } from "./vehicles/commands.js";

/** The table behind the `runCommand` callable. */
export const commands = {
  ...profileCommands,
  ...gatheringCommands,
  ...friendCommands,
  ...vehicleCommands,
  ...listingCommands,
  ...messageCommands,
  ...storyCommands,
  ...notificationCommands,
  ...crossingCommands,
  ...moderationCommands,
  ...accountCommands,
  ...reactionCommands,
  ...uploadCommands,
};
