import { createHash } from "node:crypto";
import { findDocument, parseSnapshot } from "../lib/documents.js";

const MAX_TOKEN_COUNT_PER_USER = 10;

/** The `push_tokens` collection. A document's id is the hash of its token, so a token has one owner. */
export function createPushTokenStore(db) {
  function getReference(token) {
    return db.doc(`push_tokens/${createHash("sha256").update(token).digest("hex")}`);
  }

  /** Resolves to the user's tokens, the most recently registered first. */
  async function listTokens(userId) {
    const snapshot = await db.collection("push_tokens").where("user_id", "==", userId).get();
    return snapshot.docs.map(parseSnapshot).sort((first, second) => second.updated_at - first.updated_at);
  }

  /** Resolves to null when `token` is not stored, or has moved to an account other than `user_id`. */
  async function findOwnToken({ user_id, token }, transaction) {
    const storedToken = await findDocument(getReference(token), transaction);
    return storedToken?.user_id === user_id ? storedToken : null;
  }

  /** Stores `{ user_id, token, platform, updated_at }`. Other fields are kept only while the owner is the same. */
  async function saveToken(pushToken) {
    await db.runTransaction(async (transaction) => {
      const isSameOwner = (await findOwnToken(pushToken, transaction)) !== null;
      transaction.set(getReference(pushToken.token), pushToken, { merge: isSameOwner });
    });
    const excessTokens = (await listTokens(pushToken.user_id)).slice(MAX_TOKEN_COUNT_PER_USER);
    await Promise.all(excessTokens.map(removeToken));
  }

  function updateToken(pushToken, fields) {
    return db.runTransaction(async (transaction) => {
      if (await findOwnToken(pushToken, transaction)) {
        transaction.update(getReference(pushToken.token), fields);
      }
    });
  }

  function removeToken(pushToken) {
    return db.runTransaction(async (transaction) => {
      if (await findOwnToken(pushToken, transaction)) {
        transaction.delete(getReference(pushToken.token));
      }
    });
  }

  return { findOwnToken, listTokens, saveToken, updateToken, removeToken };
}
