import { createContext, use, useState } from "react";
import { createAccountStorage } from "./accountStorage";
import { createQueryClient } from "./queryClient";

const MEDIA_PROCESSING_TIMEOUT_MS = 60_000;

/** Creates everything that belongs to one signed-in account. Nothing in it survives a switch, except in `storage`. */
export function createSession(backend, userId) {
  const stores = new Map();
  const abortController = new AbortController();
  const session = {
    userId,
    database: backend.openDatabase(),
    storage: createAccountStorage(userId),
    queryClient: createQueryClient(),
    /** Aborted when the session closes. */
    signal: abortController.signal,

    runCommand(name, input = {}, timeoutMs) {
      return backend.callFunction("runCommand", { name, userId, input }, timeoutMs);
    },

    runMediaCommand(name, input) {
      return backend.callFunction("processMedia", { name, userId, input }, MEDIA_PROCESSING_TIMEOUT_MS);
    },

    /** Returns this account's instance of a store, calling `createStore(session)` on first use. */
    getStore(createStore) {
      if (!stores.has(createStore)) {
        stores.set(createStore, createStore(session));
      }
      return stores.get(createStore);
    },

    close() {
      abortController.abort();
      session.storage.close();
      session.queryClient.clear();
      return session.database.close();
    },
  };
  return session;
}

export const SessionContext = createContext(null);

export function useSession() {
  return use(SessionContext);
}

/** Returns a document id that is stable for the component's lifetime, so that a retried create makes one document. */
export function useGeneratedId() {
  const { database } = useSession();
  const [id] = useState(database.generateId);
  return id;
}
