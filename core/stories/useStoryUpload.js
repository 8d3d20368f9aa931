import { useCancellableUpload } from "@core/media/hooks";
import { MEDIA_KINDS_BY_AUDIENCE } from "@pleins-phares/functions/domain/stories";
import { useRef, useState } from "react";

/**
 * The audience decides whether a story's files are public, so they are uploaded only on publication.
 * A retry skips the files that are already stored for the same audience.
 */
export function useStoryUpload() {
  const uploadFile = useCancellableUpload();
  const storedUrlsRef = useRef(new Map());
  const [progress, setProgress] = useState(0);

  async function uploadOnce(file, kind, onProgress) {
    const key = `${kind} ${file.uri}`;
    if (!storedUrlsRef.current.has(key)) {
      onProgress?.(0);
      storedUrlsRef.current.set(key, await uploadFile(file, kind, { onProgress }));
    }
    return storedUrlsRef.current.get(key);
  }

  /** Resolves to the `{ media_url, poster_url }` of the story. */
  async function uploadMedia({ file, poster }, audience) {
    const kind = MEDIA_KINDS_BY_AUDIENCE[audience];
    const [mediaUrl, posterUrl] = await Promise.all([
      uploadOnce(file, kind, setProgress),
      poster && uploadOnce(poster, kind),
    ]);
    return { media_url: mediaUrl, poster_url: posterUrl };
  }

  return { progress, uploadMedia };
}
