export async function unregisterPushToken() {}
