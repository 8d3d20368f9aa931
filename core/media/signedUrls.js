// Private media is read through short-lived signed URLs, which are kept in memory only.
// `documents` are the `{ id, media_url }` that show it, and `signUrls(documents)` resolves to their `{ [id]: urls }`.
import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import { SIGNED_URL_LIFETIME_MS } from "@pleins-phares/functions/domain/media";

const RENEWAL_AGE_MS = SIGNED_URL_LIFETIME_MS - 5 * MINUTE_MS;

function createSignatureCache() {
  return new Map();
}

/** Returns the `{ [id]: urls }` of those `documents` that were signed less than RENEWAL_AGE_MS ago. */
export function getSignedUrls(session, documents) {
  const cache = session.getStore(createSignatureCache);
  const signedDocuments = documents.filter((document) => cache.get(document.media_url)?.renewsAt > Date.now());
  return Object.fromEntries(signedDocuments.map((document) => [document.id, cache.get(document.media_url).urls]));
}

/** Like getSignedUrls, but signs the documents that it lacks. */
export async function fetchSignedUrls(session, documents, signUrls) {
  const cachedUrlsById = getSignedUrls(session, documents);
  const unsignedDocuments = documents.filter(({ id }) => !(id in cachedUrlsById));
  if (unsignedDocuments.length === 0) {
    return cachedUrlsById;
  }
  const renewsAt = Date.now() + RENEWAL_AGE_MS;
  const newUrlsById = await signUrls(unsignedDocuments);
  for (const { id, media_url: mediaUrl } of unsignedDocuments) {
    session.getStore(createSignatureCache).set(mediaUrl, { urls: newUrlsById[id], renewsAt });
  }
  return { ...cachedUrlsById, ...newUrlsById };
}
