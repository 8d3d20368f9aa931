// A browser has no widgets, Live Activity or watch.

export async function publishSnapshot() {}

export async function syncLiveActivity() {
  return null;
}

export function subscribeToStartToken() {
  return () => {};
}

export function subscribeToUpdateToken() {
  return () => {};
}
