// A link's path, such as "gatherings/abc", is the same in share URLs, in the app's scheme and in notifications.
import { config } from "@config";
import { idSchema } from "@pleins-phares/functions/domain/schemas/common";
import { create } from "zustand";

// "https://host" or "scheme:". In the app's scheme, the host is the first segment of the path.
const ORIGIN_PATTERN = /^(https?:\/\/[^/]+|[\w+.-]+:)/i;

/** Holds the path of a link until a signed-in navigator can open it. */
export const usePendingLinkStore = create(() => ({ path: null }));

export function openLinkPath(path) {
  usePendingLinkStore.setState({ path });
}

/** Ignores a `url` with a segment that is not a valid id, since screens build document paths from the segments. */
export function openLinkUrl(url) {
  const [path] = url.replace(ORIGIN_PATTERN, "").split(/[?#]/);
  const segments = path.split("/").filter(Boolean);
  if (segments.every((segment) => idSchema.safeParse(segment).success)) {
    openLinkPath(segments.join("/"));
  }
}

export function buildShareUrl(path) {
  return new URL(path, config.shareBaseUrl).href;
}
