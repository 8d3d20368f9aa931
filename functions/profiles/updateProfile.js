import { assertAccountActive } from "../lib/accountState.js";
import { findDocument } from "../lib/documents.js";
import { deleteRemovedMedia } from "../media/deleteMedia.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { syncStoryAuthor } from "../stories/syncStoryAuthor.js";

/** Applies `changes` to the caller's profile. A field that `changes` omits keeps its value. */
export async function updateProfile(context, changes) {
  const { db, userId } = context;
  const reference = db.doc(`users/${userId}`);

  const mediaChange = await db.runTransaction(async (transaction) => {
    const previousUser = await findDocument(reference, transaction);
    assertAccountActive(previousUser);
    const [avatar] = await getOwnMedia(context, transaction, { kind: "avatar", urls: [changes.avatar_url] });
    await getOwnMedia(context, transaction, { kind: "banner", urls: [changes.banner_url] });
    const fields = "avatar_url" in changes ? { ...changes, avatar_is_gif: avatar?.mediaType === "gif" } : changes;
    const nextUser = { ...previousUser, ...fields };
    const previousUrls = [previousUser.avatar_url, previousUser.banner_url];
    const nextUrls = [nextUser.avatar_url, nextUser.banner_url];

    transaction.update(reference, fields);
    updateMediaReferences(db, transaction, { reference, previousUrls, nextUrls });
    return { previousUrls, nextUrls };
  });

  await syncStoryAuthor(context);
  await deleteRemovedMedia(context, mediaChange);
}
