import { isTransientError } from "@core/lib/errors";
import pLimit from "p-limit";
import { parseProgress } from "./progress";

const STORAGE_KEY = "unsavedDiscoverProgress";

/**
 * Reads and writes the user's progress document. Progress that the server has not confirmed stays on the phone,
 * where it takes precedence: a vehicle passed offline does not come back after a restart.
 */
export function createProgressStore({ database, storage, signal, userId }) {
  const path = `users/${userId}/private/discover`;
  const runSerially = pLimit(1);
  let latestJson;

  async function sendIfLatest(json) {
    if (json !== latestJson) {
      return;
    }
    await database.mergeDocument(path, { swiped_ranges: json });
    if (json === latestJson) {
      await storage.removeItem(STORAGE_KEY);
    }
  }

  return {
    async loadProgress(now) {
      const json = (await storage.getItem(STORAGE_KEY)) ?? (await database.getDocument(path))?.swiped_ranges;
      return parseProgress(json, now);
    },

    async saveProgress(progress) {
      const json = JSON.stringify(progress);
      latestJson = json;
      await storage.setItem(STORAGE_KEY, json);
      try {
        await runSerially(sendIfLatest, json);
      } catch (error) {
        // The next swipe sends the whole progress again.
        if (!isTransientError(error) && !signal.aborted) {
          throw error;
        }
      }
    },
  };
}
