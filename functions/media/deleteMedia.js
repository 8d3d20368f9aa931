/** Deletes the files of a media `snapshot`, then its document. Fails if the document changed since it was read. */
export async function deleteMedia({ mediaStore }, snapshot) {
  // Clearing `result` first makes getOwnMedia refuse the URL, so no document can reference half-deleted media.
  await snapshot.ref.update({ result: null }, { lastUpdateTime: snapshot.updateTime });
  await Promise.all([snapshot.get("upload_key"), ...snapshot.get("keys")].map((key) => mediaStore.remove(key)));
  await snapshot.ref.delete();
}
