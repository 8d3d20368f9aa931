// Operations on every match of an unbounded query, one page at a time.
import { iteratePages, parseSnapshot } from "./documents.js";

/** Resolves to the results of `mapSnapshot(snapshot)`, which runs concurrently within a page. */
export async function mapMatches(query, mapSnapshot) {
  const results = [];
  for await (const snapshots of iteratePages(query)) {
    results.push(...(await Promise.all(snapshots.map((snapshot) => mapSnapshot(snapshot)))));
  }
  return results;
}

export function listMatches(query) {
  return mapMatches(query, parseSnapshot);
}

/** Calls `addWrites(batch, snapshot)` for each match, and commits one batch per page. */
export async function writeMatches(query, addWrites) {
  for await (const snapshots of iteratePages(query)) {
    const batch = query.firestore.batch();
    snapshots.forEach((snapshot) => addWrites(batch, snapshot));
    await batch.commit();
  }
}

export function updateMatches(query, fields) {
  return writeMatches(query, (batch, snapshot) => batch.update(snapshot.ref, fields));
}

export function deleteMatches(query) {
  return writeMatches(query, (batch, snapshot) => batch.delete(snapshot.ref));
}
