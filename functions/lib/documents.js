import { Timestamp } from "firebase-admin/firestore";
import { convertTimestamps } from "../domain/convertTimestamps.js";
import { CommandError } from "./CommandError.js";

const PAGE_SIZE = 200;

/** Returns `{ id, ...fields }` with timestamps as Dates, or null when the document does not exist. */
export function parseSnapshot(snapshot) {
  const fields = convertTimestamps(snapshot.data(), Timestamp, (timestamp) => timestamp.toDate());
  return snapshot.exists ? { id: snapshot.id, ...fields } : null;
}

/** Reads `reference`, inside `transaction` when one is given. Returns null when the document does not exist. */
export async function findDocument(reference, transaction) {
  return parseSnapshot(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Like findDocument for several `references`, in one round trip. `reader` is the database or a transaction. */
export async function findDocuments(reader, references) {
  return (await reader.getAll(...references)).map(parseSnapshot);
}

/** Refuses with "not_found" when the `document` read from `path` is missing or hidden by a moderator. */
export function assertDocumentVisible(document, path) {
  if (!document || document.is_hidden) {
    throw new CommandError("not_found", `document ${path} does not exist or is hidden`);
  }
}

export async function getVisibleDocument(reference, transaction) {
  const document = await findDocument(reference, transaction);
  assertDocumentVisible(document, reference.path);
  return document;
}

/** Yields the snapshots of an unbounded `query`, one array of at most `pageSize` at a time. */
export async function* iteratePages(query, pageSize = PAGE_SIZE) {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}
