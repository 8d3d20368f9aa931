export const friendCommands = {};
