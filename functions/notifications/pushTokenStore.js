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

  /** Stores `{ user_id, token, platform, updated_at }`, replacing the token's previous owner. */
  async function saveToken(pushToken) {
    await getReference(pushToken.token).set(pushToken);
    const excessTokens = (await listTokens(pushToken.user_id)).slice(MAX_TOKEN_COUNT_PER_USER);
    await Promise.all(excessTokens.map(removeToken));
  }

  /** Does nothing when `token` has moved to an account other than `user_id`. */
  function removeToken({ user_id, token }) {
    return db.runTransaction(async (transaction) => {
      const storedToken = await findDocument(getReference(token), transaction);
      if (storedToken?.user_id === user_id) {
        transaction.delete(getReference(token));
      }
    });
  }

  return { listTokens, saveToken, removeToken };
}
