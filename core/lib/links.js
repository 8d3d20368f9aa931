// A link's path, such as "gatherings/abc", is the same in share URLs, in the app's scheme and in notifications.
import { config } from "@config";
import { create } from "zustand";

/** Holds the path of a link until a signed-in navigator can open it. */
export const usePendingLinkStore = create(() => ({ path: null }));

export function openLinkPath(path) {
  usePendingLinkStore.setState({ path });
}

export function openLinkUrl(url) {
  openLinkPath(url.replace(/^(https?:\/\/[^/]+|[\w+-]+:\/)\/*/, "").replace(/[?#].*/, ""));
}

export function buildShareUrl(path) {
  return new URL(path, config.shareBaseUrl).href;
}
