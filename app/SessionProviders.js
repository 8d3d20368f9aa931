import { buildPersistOptions } from "@core/lib/queryPersistence";
import { SessionContext } from "@core/lib/session";
import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState } from "react";

function RestoredContent({ children }) {
  return useIsRestoring() ? null : children;
}

/** Provides `session` and its query cache, and renders `children` once the stored cache is restored. */
export function SessionProviders({ session, children }) {
  const [persistOptions] = useState(() => buildPersistOptions(session.storage));
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={session.queryClient} persistOptions={persistOptions}>
        <RestoredContent>{children}</RestoredContent>
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
