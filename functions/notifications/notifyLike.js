export function notifyLike() {}
