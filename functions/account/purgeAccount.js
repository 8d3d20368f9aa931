import { removeUserCrossingData } from "../crossings/removeCrossingData.js";
import { HOUR_MS } from "../domain/durations.js";
import { EMPTY_RELATIONS } from "../domain/friends.js";
import { getRelationsReference } from "../friends/relations.js";
import { findDocument } from "../lib/documents.js";
import { deleteMatches, mapMatches } from "../lib/queries.js";
import { deleteMedia } from "../media/deleteMedia.js";
import { removeModerationData } from "../moderation/userData.js";
import { anonymizeConversations } from "./anonymizeConversations.js";
import { anonymizeGatherings } from "./anonymizeGatherings.js";
import { removeContent, removeOrphanedGatherings } from "./removeContent.js";
import { removeInteractions } from "./removeInteractions.js";
import { removeNotificationActor } from "./removeNotificationActor.js";
import { removeRelations } from "./removeRelations.js";
import { buildOwnedQuery } from "./userQueries.js";

const ID_TOKEN_LIFETIME_MS = HOUR_MS;

async function removeAuthUser({ auth }, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== "auth/user-not-found") {
      throw error;
    }
  }
}

function removePushTokens({ db }, userId) {
  return deleteMatches(buildOwnedQuery(db, "push_tokens", userId));
}

function removeHandle({ db }, userId) {
  return deleteMatches(buildOwnedQuery(db, "handles", userId));
}

function removeMedia(context, userId) {
  return mapMatches(buildOwnedQuery(context.db, "media", userId), (snapshot) => deleteMedia(context, snapshot));
}

async function removeSubcollections({ db }, userId) {
  for (const collection of await db.doc(`users/${userId}`).listCollections()) {
    await db.recursiveDelete(collection);
  }
  // Every user document has a relations index, the tombstone included.
  await getRelationsReference(db, userId).set(EMPTY_RELATIONS);
}

// Each step is idempotent, and its queries match only what is left to do.
const STEPS = [
  removeAuthUser,
  removePushTokens,
  removeUserCrossingData,
  removeModerationData,
  removeContent,
  removeInteractions,
  anonymizeGatherings,
  removeOrphanedGatherings,
  removeRelations,
  anonymizeConversations,
  removeNotificationActor,
  removeHandle,
  removeSubcollections,
  removeMedia,
];

/**
 * Removes the data of `userId`, if its deletion was requested. The first complete pass keeps the tombstone until the
 * account's last ID token has expired. The second removes it, with anything that a concurrent request wrote.
 */
export async function purgeAccount(context, userId) {
  const { db, now } = context;
  const deletionReference = db.doc(`account_deletions/${userId}`);
  const deletion = await findDocument(deletionReference);
  if (!deletion) {
    return;
  }
  for (const runStep of STEPS) {
    await runStep(context, userId);
  }
  if (!deletion.is_purged) {
    await deletionReference.update({ is_purged: true, resumes_at: new Date(now.getTime() + ID_TOKEN_LIFETIME_MS) });
  } else if (deletion.resumes_at <= now) {
    await db.recursiveDelete(db.doc(`users/${userId}`));
    await deletionReference.delete();
  }
}
