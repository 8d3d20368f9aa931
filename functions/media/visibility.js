// Public media is served only while a visible document shows it. Otherwise it has `is_hidden`, and its files exist only
// under `private/`. Those copies outlive a restoration, so that opposite decisions at the same time cannot lose a file.
import path from "node:path";
import { FieldValue } from "firebase-admin/firestore";
import { isPrivateMediaUrl } from "../domain/media.js";
import { findDocument, findDocuments } from "../lib/documents.js";
import { getMediaReference } from "./references.js";
import { signMediaUrl } from "./signMediaUrl.js";

function listPublicKeys(media) {
  return media.keys.filter((key) => !isPrivateMediaUrl(key));
}

function buildPrivateKey(publicKey) {
  return publicKey.replace("public/", "private/");
}

// A missing source was moved by an earlier call.
async function copyFile(mediaStore, sourceKey, destinationKey) {
  const buffer = await mediaStore.read(sourceKey);
  const format = path.extname(sourceKey).slice(1);
  if (buffer) {
    await mediaStore.write(destinationKey, buffer, `${format === "webp" ? "image" : "video"}/${format}`);
  }
}

async function hideMedia({ mediaStore }, reference, media) {
  const publicKeys = listPublicKeys(media);
  // Each update precedes its file operation, so that a deletion or a restoration can follow an interrupted call.
  await reference.update({ keys: FieldValue.arrayUnion(...publicKeys.map(buildPrivateKey)) });
  await Promise.all(publicKeys.map((key) => copyFile(mediaStore, key, buildPrivateKey(key))));
  await reference.update({ is_hidden: true });
  await Promise.all(publicKeys.map((key) => mediaStore.remove(key)));
}

async function restoreMedia({ mediaStore }, reference, media) {
  await Promise.all(listPublicKeys(media).map((key) => copyFile(mediaStore, buildPrivateKey(key), key)));
  await reference.update({ is_hidden: false });
}

// Reports and cases have no `is_hidden`: they keep media without showing it. Only a story has `expires_at`.
async function isMediaShown({ db, now }, { reference_paths: paths }) {
  const references = paths.map((documentPath) => db.doc(documentPath));
  const documents = references.length > 0 ? await findDocuments(db, references) : [];
  return documents.some((document) => document?.is_hidden === false && (document.expires_at ?? Infinity) > now);
}

async function applyVisibility(context, reference, media, isShown) {
  await (isShown ? restoreMedia(context, reference, media) : hideMedia(context, reference, media));
  // This call may have undone an opposite decision that was applied while the files were moving.
  if ((await isMediaShown(context, media)) !== isShown) {
    await applyVisibility(context, reference, media, !isShown);
  }
}

/** Hides or restores the public media among `urls`, according to the documents that show it. It is idempotent. */
export async function syncMediaVisibility(context, urls) {
  // One at a time, because a video is held in memory while it is copied.
  for (const url of new Set(urls.filter((candidate) => candidate && !isPrivateMediaUrl(candidate)))) {
    const reference = getMediaReference(context.db, url);
    const media = await findDocument(reference);
    if (!media?.result) {
      continue;
    }
    const isShown = await isMediaShown(context, media);
    if (!isShown || media.is_hidden) {
      await applyVisibility(context, reference, media, isShown);
    }
  }
}

/** Returns `url`, or a signed URL if its media is private or hidden. The caller must have checked the user's access. */
export async function createReadableUrl(context, url) {
  if (isPrivateMediaUrl(url)) {
    return signMediaUrl(context, url);
  }
  const media = await findDocument(getMediaReference(context.db, url));
  return media?.is_hidden ? signMediaUrl(context, buildPrivateKey(media.keys.find((key) => url.endsWith(key)))) : url;
}
