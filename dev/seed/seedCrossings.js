export async function seedCrossings() {}
