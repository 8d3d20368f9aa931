import { FUNCTIONS_REGION } from "@pleins-phares/functions/domain/deployment";
import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions, httpsCallable } from "firebase/functions";
import { createDatabase } from "./database";
import { sendRequest } from "./network";

const TOKEN_URL = "https://securetoken.googleapis.com/v1/token";

/** Connects to the Firebase project described by `options`. `persistence` is where Auth keeps the active session. */
export function createBackend({ options, persistence }) {
  const app = initializeApp(options);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  return {
    app,
    functions,
    auth: initializeAuth(app, { persistence }),
    tokenUrl: `${TOKEN_URL}?key=${options.apiKey}`,

    /** Opens a new Firestore instance, provided that the previous database has been closed. */
    openDatabase() {
      return createDatabase(getFirestore(app));
    },

    async callFunction(name, data, timeoutMs) {
      const response = await sendRequest(() => httpsCallable(functions, name)(data), timeoutMs);
      return response.data;
    },
  };
}
