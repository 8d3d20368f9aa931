import { getRenditionUrl } from "../domain/media.js";

/** Returns a short-lived URL for private media. The caller must have checked that the user may see it. */
export function signMediaUrl({ mediaStore }, privateUrl, rendition = "full") {
  return mediaStore.createDownloadUrl(getRenditionUrl(privateUrl, rendition));
}
