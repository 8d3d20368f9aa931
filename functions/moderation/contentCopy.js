// Reports and cases keep a copy of their target in one shape, whatever its type. They also reference its media, which
// therefore outlives an edit, an expiry or a deletion.
import { createReadableUrl } from "../media/hiddenMedia.js";
import { updateMediaReferences } from "../media/references.js";
import { TARGET_TYPES } from "./targetTypes.js";

const EMPTY_CONTENT = { title: "", text: "", price_eur: null, image_urls: [], video_url: null, voice_note: null };

export function copyContent(targetType, target) {
  return { ...EMPTY_CONTENT, ...TARGET_TYPES[targetType].selectContent(target) };
}

export function listMediaUrls({ image_urls, video_url, voice_note } = EMPTY_CONTENT) {
  return [...image_urls, video_url, voice_note?.url];
}

/** Records that the report or case at `reference` now holds `nextContent` instead of `previousContent`. */
export function updateContentReferences(db, writer, { reference, previousContent, nextContent }) {
  updateMediaReferences(db, writer, {
    reference,
    previousUrls: listMediaUrls(previousContent),
    nextUrls: listMediaUrls(nextContent),
  });
}

/** Returns `content` with a short-lived URL for each private or hidden file. */
export async function signContent(context, content) {
  const { image_urls: imageUrls, video_url: videoUrl, voice_note: voiceNote } = content;
  return {
    ...content,
    image_urls: await Promise.all(imageUrls.map((url) => createReadableUrl(context, url))),
    video_url: videoUrl && (await createReadableUrl(context, videoUrl)),
    voice_note: voiceNote && { ...voiceNote, url: await createReadableUrl(context, voiceNote.url) },
  };
}
