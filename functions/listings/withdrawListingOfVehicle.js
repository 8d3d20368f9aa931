export function withdrawListingOfVehicle() {}
