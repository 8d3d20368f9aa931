// Direct access to the Firestore data of `npm run dev`, for the browser tests.
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { EMULATOR_ENVIRONMENT } from "../../dev/emulators/environment.js";
import { callFirestoreEmulator } from "../../dev/emulators/restClient.js";
import { LOOPBACK_HOST, PROJECT_ID } from "../../dev/settings.js";

Object.assign(process.env, EMULATOR_ENVIRONMENT);
const db = getFirestore(initializeApp({ projectId: PROJECT_ID }));

export function updateDocument(path, fields) {
  return db.doc(path).set(fields, { merge: true });
}

export function deleteDocuments(collectionPath) {
  return db.recursiveDelete(db.collection(collectionPath));
}

/** Resolves to every document of the database, in the REST encoding, by name. */
export async function captureDocuments() {
  const structuredQuery = { from: [{ allDescendants: true }] };
  const results = await callFirestoreEmulator(LOOPBACK_HOST, "runQuery", { structuredQuery });
  return new Map(results.map(({ document }) => [document.name, document]));
}

/** Reverts every write made since `captureDocuments` resolved to `capturedDocuments`. */
export async function restoreDocuments(capturedDocuments) {
  const currentDocuments = await captureDocuments();
  const createdNames = [...currentDocuments.keys()].filter((name) => !capturedDocuments.has(name));
  const changedDocuments = [...capturedDocuments.values()].filter(
    ({ name, updateTime }) => currentDocuments.get(name)?.updateTime !== updateTime,
  );
  await callFirestoreEmulator(LOOPBACK_HOST, "commit", {
    writes: [
      ...createdNames.map((name) => ({ delete: name })),
      ...changedDocuments.map(({ name, fields }) => ({ update: { name, fields } })),
    ],
  });
}
