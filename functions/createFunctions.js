import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onDocumentCreated } from "firebase-functions/firestore";
import { onCall, onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { purgeAccount } from "./account/purgeAccount.js";
import { createSessionToken } from "./auth/createSessionToken.js";
import { commands } from "./commands.js";
import { FUNCTIONS_REGION } from "./domain/deployment.js";
import { notifySavers } from "./gatherings/notifySavers.js";
import { parseSnapshot } from "./lib/documents.js";
import { executeCommand } from "./lib/executeCommand.js";
import { mediaProcessingCommands } from "./media/commands.js";
import { runMaintenance } from "./runMaintenance.js";
import { serveShareRequest } from "./share/serveShareRequest.js";

/**
 * Builds the deployable functions. `createAdapters({ db })` returns
 * `{ mediaStore, push, plateLookup, plateHashSecret }`. It runs on the first request, because the values of `secrets`
 * are not readable during deployment. `getShareSettings()` returns the settings listed in share/settings.js.
 */
export function createFunctions({ createAdapters, getShareSettings, secrets = [] }) {
  const app = initializeApp();
  const db = getFirestore(app);
  const auth = getAuth(app);
  const options = { region: FUNCTIONS_REGION, secrets };
  // A function that serves signed-out callers gets no secret, and its instance count is capped.
  const publicOptions = { region: FUNCTIONS_REGION, maxInstances: 10 };
  let adapters;

  function createContext() {
    adapters ??= createAdapters({ db });
    return { ...adapters, db, auth, now: new Date() };
  }

  return {
    runCommand: onCall({ ...options, memory: "512MiB" }, (request) =>
      executeCommand(commands, createContext(), request),
    ),
    processMedia: onCall({ ...options, memory: "2GiB", concurrency: 4, timeoutSeconds: 120 }, (request) =>
      executeCommand(mediaProcessingCommands, createContext(), request),
    ),
    createSessionToken: onCall(publicOptions, (request) => createSessionToken({ auth }, request.data)),
    share: onRequest({ ...publicOptions, invoker: "public" }, (request, response) =>
      serveShareRequest({ db, now: new Date(), settings: getShareSettings() }, request, response),
    ),
    notifySavers: onDocumentCreated(
      { ...options, document: "gatherings/{gatheringId}/events/{eventId}", retry: true, timeoutSeconds: 540 },
      (event) => notifySavers(createContext(), parseSnapshot(event.data)),
    ),
    purgeAccount: onDocumentCreated(
      { ...options, document: "account_deletions/{userId}", memory: "512MiB", timeoutSeconds: 540 },
      (event) => purgeAccount(createContext(), event.params.userId),
    ),
    runMaintenance: onSchedule(
      { ...options, schedule: "every 10 minutes", memory: "512MiB", timeoutSeconds: 540 },
      () => runMaintenance(createContext()),
    ),
  };
}
