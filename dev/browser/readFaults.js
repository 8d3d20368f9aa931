import { AppError } from "@core/lib/errors";

async function applyReadFault() {
  if (window.readFault === "pending") {
    await new Promise(() => {});
  }
  if (window.readFault === "failing") {
    throw new AppError("server_unreachable", "window.readFault is failing");
  }
}

/** Lets a developer see loading and error states, by setting `window.readFault` to "pending" or "failing". */
export function addReadFaults(backend) {
  function openDatabase() {
    const database = backend.openDatabase();
    return {
      ...database,
      getDocument: (path) => applyReadFault().then(() => database.getDocument(path)),
      getPage: (query) => applyReadFault().then(() => database.getPage(query)),
      subscribeToPage: (query, onPage, onError) =>
        database.subscribeToPage(query, (page) => applyReadFault().then(() => onPage(page), onError), onError),
    };
  }
  return { ...backend, openDatabase };
}
