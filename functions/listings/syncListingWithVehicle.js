export function syncListingWithVehicle() {}
