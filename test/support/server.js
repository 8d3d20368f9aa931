// Importing this module gives a test file its own emulator project, emptied before each test.
import sharp from "sharp";
import { createServerContext } from "../../dev/createServerContext";
import { clearEmulatorDatabase } from "../../dev/emulators/restClient";
import { LOOPBACK_HOST } from "../../dev/settings";
import { commands } from "../../functions/commands";
import { findDocument, parseSnapshot } from "../../functions/lib/documents";
import { executeCommand } from "../../functions/lib/executeCommand";
import { mediaProcessingCommands } from "../../functions/media/commands";
import { NOW } from "./builders";

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error("FIRESTORE_EMULATOR_HOST is not set: run the tests with `npm test`");
}

export const WORKER_PROJECT_ID = `demo-worker-${process.env.JEST_WORKER_ID}`;

/** The context of a handler, with the fake adapters and the clock at NOW. */
export const context = { ...createServerContext(WORKER_PROJECT_ID), now: NOW };

export function clearDatabase() {
  return clearEmulatorDatabase(LOOPBACK_HOST, WORKER_PROJECT_ID);
}

beforeEach(clearDatabase);
afterAll(() => context.db.terminate());

/** Runs a command as the callable does. `overrides` replace fields of the context; `token` sets the caller's claims. */
export function runCommand(userId, name, input = {}, { token = {}, ...overrides } = {}) {
  const request = { auth: { uid: userId, token }, data: { name, userId, input } };
  return executeCommand({ ...commands, ...mediaProcessingCommands }, { ...context, ...overrides }, request);
}

/** Creates one profile per id; the id is also its handle and its display name. */
export function createUsers(...userIds) {
  return Promise.all(
    userIds.map((userId) =>
      runCommand(userId, "createProfile", {
        display_name: userId,
        handle: userId,
        language: "fr",
        hasAcceptedTerms: true,
      }),
    ),
  );
}

export function readDocument(path) {
  return findDocument(context.db.doc(path));
}

export async function readCollection(path) {
  const snapshot = await context.db.collection(path).get();
  return snapshot.docs.map(parseSnapshot);
}

/** Merges fields into documents, given as `{ [path]: fields }`, bypassing the rules. */
export function writeDocuments(fieldsByPath) {
  return Promise.all(
    Object.entries(fieldsByPath).map(([path, fields]) => context.db.doc(path).set(fields, { merge: true })),
  );
}

export function createImage({ width = 64, height = 48, background = "#FFD85C" } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Uploads and finalizes a file, by default a small JPEG. Resolves to the result of finalizeUpload. */
export async function uploadMedia(userId, kind, { buffer, contentType = "image/jpeg", masks } = {}) {
  const body = buffer ?? (await createImage().jpeg().toBuffer());
  const { mediaId, uploadUrl } = await runCommand(userId, "createUpload", {
    kind,
    contentType,
    byteCount: body.length,
  });
  await fetch(uploadUrl, { method: "PUT", headers: { "Content-Type": contentType }, body });
  return runCommand(userId, "finalizeUpload", { mediaId, masks });
}
