export function syncStoryAuthor() {}
