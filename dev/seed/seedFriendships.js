export async function seedFriendships() {}
