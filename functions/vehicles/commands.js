export const vehicleCommands = {};
