import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { PORTS } from "../settings";

/** Returns `backend`, redirected to the emulators on `host`. */
export function connectToEmulators(backend, host) {
  const authOrigin = `http://${host}:${PORTS.auth}`;
  connectAuthEmulator(backend.auth, authOrigin, { disableWarnings: true });
  connectFunctionsEmulator(backend.functions, host, PORTS.functions);
  return {
    ...backend,
    tokenUrl: backend.tokenUrl.replace("https://", `${authOrigin}/`),
    openDatabase() {
      connectFirestoreEmulator(getFirestore(backend.app), host, PORTS.firestore);
      return backend.openDatabase();
    },
  };
}
