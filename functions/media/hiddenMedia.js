// Public media with `is_hidden` has its files only under `private/`. Those copies outlive a restoration, so that
// opposite moves at the same time cannot lose a file.
import path from "node:path";
import { FieldValue } from "firebase-admin/firestore";
import { isPrivateMediaUrl } from "../domain/media.js";
import { findDocument } from "../lib/documents.js";
import { getMediaReference } from "./references.js";
import { signMediaUrl } from "./signMediaUrl.js";

function listPublicKeys(media) {
  return media.keys.filter((key) => !isPrivateMediaUrl(key));
}

function buildPrivateKey(publicKey) {
  return publicKey.replace("public/", "private/");
}

async function copyFile(mediaStore, reference, sourceKey, destinationKey) {
  const buffer = await mediaStore.read(sourceKey);
  // A missing source was moved by an earlier call.
  if (!buffer) {
    return;
  }
  const format = path.extname(sourceKey).slice(1);
  await mediaStore.write(destinationKey, buffer, `${format === "webp" ? "image" : "video"}/${format}`);
  // A deletion of the media that began during the copy may have missed the new file.
  const media = await findDocument(reference);
  if (!media?.result) {
    await mediaStore.remove(destinationKey);
  }
}

export async function hideMedia({ mediaStore }, snapshot) {
  const publicKeys = listPublicKeys(snapshot.data());
  // Each update precedes its file operation, so that a deletion or a restoration can follow an interrupted call.
  await snapshot.ref.update({ keys: FieldValue.arrayUnion(...publicKeys.map(buildPrivateKey)) });
  await Promise.all(publicKeys.map((key) => copyFile(mediaStore, snapshot.ref, key, buildPrivateKey(key))));
  await snapshot.ref.update({ is_hidden: true });
  await Promise.all(publicKeys.map((key) => mediaStore.remove(key)));
}

export async function restoreMedia({ mediaStore }, snapshot) {
  const publicKeys = listPublicKeys(snapshot.data());
  await Promise.all(publicKeys.map((key) => copyFile(mediaStore, snapshot.ref, buildPrivateKey(key), key)));
  await snapshot.ref.update({ is_hidden: false });
}

/** Returns `url`, or a signed URL if its media is private or hidden. The caller must have checked the user's access. */
export async function createReadableUrl(context, url) {
  if (isPrivateMediaUrl(url)) {
    return signMediaUrl(context, url);
  }
  const media = await findDocument(getMediaReference(context.db, url));
  return media?.is_hidden ? signMediaUrl(context, buildPrivateKey(media.keys.find((key) => url.endsWith(key)))) : url;
}
