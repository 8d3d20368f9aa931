export function assertStoryVisible() {}
