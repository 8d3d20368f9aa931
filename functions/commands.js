import { gatheringCommands } from "./gatherings/commands.js";
import { uploadCommands } from "./media/commands.js";
import { profileCommands } from "./profiles/commands.js";
import { reactionCommands } from "./reactions/commands.js";

/** The table behind the `runCommand` callable. */
export const commands = {
  ...profileCommands,
  ...gatheringCommands,
  ...reactionCommands,
  ...uploadCommands,
};
