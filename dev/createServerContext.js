import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { createFakeAdapters } from "./fakes/createFakeAdapters.js";

/** Returns the context, without `now`, in which the seed and the tests call handlers directly against the emulators. */
export function createServerContext(projectId) {
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  return { ...createFakeAdapters({ db }), db, auth: getAuth(app) };
}
