export async function seedModeration() {}
