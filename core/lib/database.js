// The app's only access to Firestore. A document is a plain `{ id, ...fields }` object with timestamps as epoch
// milliseconds, so that the query cache can store it as JSON.
//
// A query is `{ path, filters: [[field, operator, value]], order: [[field, direction]], limit, cursor }`.
// A filter on "id" applies to the document id. Pass a Date to filter on a timestamp, whose name always ends in "_at".
import { convertTimestamps } from "@pleins-phares/functions/domain/convertTimestamps";
import * as sdk from "firebase/firestore";
import { sendRequest } from "./network";

function parseSnapshot(snapshot) {
  const fields = convertTimestamps(snapshot.data(), sdk.Timestamp, (timestamp) => timestamp.toMillis());
  return snapshot.exists() ? { id: snapshot.id, ...fields } : null;
}

function buildQuery(firestore, { path, filters = [], order = [], limit, cursor }) {
  const constraints = [
    ...filters.map(([field, operator, value]) => sdk.where(field === "id" ? sdk.documentId() : field, operator, value)),
    ...order.map(([field, direction]) => sdk.orderBy(field, direction)),
    sdk.limit(limit),
  ];
  if (cursor) {
    const values = order.map(([field]) => (field.endsWith("_at") ? new Date(cursor[field]) : cursor[field]));
    const lastDirection = order.at(-1)?.[1];
    constraints.push(sdk.orderBy(sdk.documentId(), lastDirection), sdk.startAfter(...values, cursor.id));
  }
  return sdk.query(sdk.collection(firestore, path), ...constraints);
}

/** Returns `{ items, nextCursor }` for the documents that `query` matched; `nextCursor` is null on the last page. */
export function buildPage(items, { order = [], limit }) {
  if (items.length < limit) {
    return { items, nextCursor: null };
  }
  const cursorFields = ["id", ...order.map(([field]) => field)];
  return { items, nextCursor: Object.fromEntries(cursorFields.map((field) => [field, items.at(-1)[field]])) };
}

// Reads come from the server only: offline, the SDK's empty memory cache would overwrite the stored query cache.
export function createDatabase(firestore) {
  const pendingReads = new Map();

  // The SDK answers a read with the result of an identical one in flight, which may predate a write made since.
  async function sendRead(key, read) {
    const request = Promise.allSettled([pendingReads.get(key)]).then(() => sendRequest(read));
    pendingReads.set(key, request);
    try {
      return await request;
    } finally {
      if (pendingReads.get(key) === request) {
        pendingReads.delete(key);
      }
    }
  }

  // Without metadata changes, a listener is not told when the server confirms a result first served from the cache.
  function listenToServer(target, onSnapshot, onError) {
    return sdk.onSnapshot(
      target,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) {
          onSnapshot(snapshot);
        }
      },
      onError,
    );
  }

  return {
    /** Resolves to null when the document is missing or the rules deny it: to the user, both mean removed. */
    async getDocument(path) {
      try {
        return parseSnapshot(await sendRead(path, () => sdk.getDocFromServer(sdk.doc(firestore, path))));
      } catch (error) {
        if (error.code === "permission-denied") {
          return null;
        }
        throw error;
      }
    },

    async getPage(query) {
      const snapshot = await sendRead(JSON.stringify(query), () => sdk.getDocsFromServer(buildQuery(firestore, query)));
      return buildPage(snapshot.docs.map(parseSnapshot), query);
    },

    /** Merges `fields` into a document. A transaction fails offline, where a plain write would be queued. */
    async mergeDocument(path, fields) {
      await sendRequest(() =>
        sdk.runTransaction(
          firestore,
          async (transaction) => transaction.set(sdk.doc(firestore, path), fields, { merge: true }),
          { maxAttempts: 1 },
        ),
      );
    },

    /** Returns the function that unsubscribes. */
    subscribeToDocument(path, onDocument, onError) {
      return listenToServer(sdk.doc(firestore, path), (snapshot) => onDocument(parseSnapshot(snapshot)), onError);
    },

    /** Returns the function that unsubscribes. */
    subscribeToPage(query, onPage, onError) {
      return listenToServer(
        buildQuery(firestore, query),
        (snapshot) => onPage(buildPage(snapshot.docs.map(parseSnapshot), query)),
        onError,
      );
    },

    generateId() {
      return sdk.doc(sdk.collection(firestore, "ids")).id;
    },

    close() {
      return sdk.terminate(firestore);
    },
  };
}
