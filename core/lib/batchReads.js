// The most values that Firestore accepts in an "in" filter.
export const MAX_IN_VALUE_COUNT = 30;

export function splitIntoChunks(values, chunkSize) {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (value, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Resolves to the documents of `query` whose `field` is one of `values`. Each value must match at most one. */
export async function readMatches(database, { path, filters = [] }, field, values) {
  const pages = await Promise.all(
    splitIntoChunks(values, MAX_IN_VALUE_COUNT).map((chunk) =>
      database.getPage({ path, filters: [...filters, [field, "in", chunk]], limit: chunk.length }),
    ),
  );
  return pages.flatMap((page) => page.items);
}

/** Resolves to the documents of `ids`, in that order, with null for a removed one. */
export async function readDocuments(database, collection, ids) {
  try {
    const documents = await readMatches(database, { path: collection }, "id", ids);
    return ids.map((id) => documents.find((document) => document.id === id) ?? null);
  } catch (error) {
    if (error.code !== "permission-denied") {
      throw error;
    }
    // The rules deny a whole query by id when one of its documents is missing or hidden, whatever its filters.
    return Promise.all(ids.map((id) => database.getDocument(`${collection}/${id}`)));
  }
}
