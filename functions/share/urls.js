import { DEFAULT_LANGUAGE } from "../domain/languages.js";
import { getRenditionUrl } from "../domain/media.js";

export function buildPageUrl({ settings, language }, path) {
  return `${settings.baseUrl}${path}${language === DEFAULT_LANGUAGE ? "" : `?lang=${language}`}`;
}

export function buildAssetUrl({ settings }, fileName) {
  return `${settings.baseUrl}assets/${fileName}`;
}

/** Returns the URL of a user's photo or, without a `photoUrl`, that of the asset `fallbackFileName`. */
export function buildImageUrl(view, photoUrl, fallbackFileName) {
  return photoUrl ? getRenditionUrl(photoUrl, "medium") : buildAssetUrl(view, fallbackFileName);
}
