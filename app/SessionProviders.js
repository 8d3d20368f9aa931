import { buildPersistOptions, subscribeToCacheChanges } from "@core/lib/queryPersistence";
import { SessionContext } from "@core/lib/session";
import { QueryClientProvider } from "@tanstack/react-query";
import { persistQueryClientRestore } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";

/** Provides `session` and its query cache, and renders `children` once the stored cache is restored. */
export function SessionProviders({ session, children }) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const persistOptions = buildPersistOptions(session);
    // A restore that fails has removed the unreadable cache, and the app starts without one.
    Promise.allSettled([persistQueryClientRestore(persistOptions)]).then(() => setIsRestored(true));
    return subscribeToCacheChanges(persistOptions);
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{isRestored && children}</QueryClientProvider>
    </SessionContext>
  );
}
