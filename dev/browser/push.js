// The preview receives no push. Its simulated token shows in the `tokens` of the `recorded_pushes` collection.
const PERMISSION_KEY = "preview.pushPermission";
const TOKEN_KEY = "preview.pushToken";

function subscribeToNothing() {
  return () => {};
}

export async function getPermission() {
  const status = localStorage.getItem(PERMISSION_KEY) ?? "undetermined";
  return { status, granted: status === "granted" };
}

export function requestPermission() {
  localStorage.setItem(PERMISSION_KEY, window.confirm("Allow simulated notifications?") ? "granted" : "denied");
  return getPermission();
}

export async function getToken() {
  const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${Date.now()}`;
  localStorage.setItem(TOKEN_KEY, token);
  return { token, platform: "ios" };
}

export async function revokeToken() {
  localStorage.removeItem(TOKEN_KEY);
  return true;
}

export const subscribeToToken = subscribeToNothing;
export const subscribeToTaps = subscribeToNothing;
export const filterForegroundPushes = subscribeToNothing;

export async function setChannels() {}

export async function dismissNotifications() {}
