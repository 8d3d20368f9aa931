export const notificationCommands = {};
