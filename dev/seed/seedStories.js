export async function seedStories() {}
