export async function seedVehicles() {}
