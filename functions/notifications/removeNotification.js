export function removeNotification() {}
