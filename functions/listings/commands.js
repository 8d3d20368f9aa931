export const listingCommands = {};
