export const crossingCommands = {};
