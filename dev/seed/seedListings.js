export async function seedListings() {}
