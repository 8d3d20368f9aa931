import { saveAccount, useSavedAccountsStore } from "@core/auth/savedAccounts";
import { useEffect, useState } from "react";
import { App } from "../app/App";
import { callAuthEmulator, readEmulatorDocument } from "./emulators/restClient";
import { getTestEmail, SAVED_HANDLES, TEST_PASSWORD } from "./testLogins";

async function saveTestAccounts(services, host) {
  await useSavedAccountsStore.persist.rehydrate();
  if (useSavedAccountsStore.getState().accounts.length > 0) {
    return;
  }
  for (const handle of [...SAVED_HANDLES].reverse()) {
    const credentials = { email: getTestEmail(handle), password: TEST_PASSWORD };
    const { localId, refreshToken } = await callAuthEmulator(host, "signInWithPassword", credentials);
    await saveAccount(services, await readEmulatorDocument(host, `users/${localId}`), refreshToken);
  }
}

/** The app, started with seeded accounts among the saved ones when the device has none. */
export function DevApp({ services, host }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    saveTestAccounts(services, host)
      .catch(console.error)
      .finally(() => setIsReady(true));
  }, [services, host]);
  return isReady && <App services={services} />;
}
