import { useSession } from "@core/lib/session";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { fetchSignedUrls, getSignedUrls } from "./signedUrls";

const RENEWAL_CHECK_INTERVAL_MS = 20_000;

/** Keeps the private media of `documents` signed while the screen is focused. The query's `data` is `{ [id]: urls }`. */
export function useSignedUrls(documents, signUrls) {
  const session = useSession();
  return useQuery({
    queryKey: ["signedUrls", documents.map((document) => document.media_url)],
    queryFn: () => fetchSignedUrls(session, documents, signUrls),
    enabled: useIsFocused() && documents.length > 0,
    initialData: () => getSignedUrls(session, documents),
    staleTime: 0,
    refetchInterval: RENEWAL_CHECK_INTERVAL_MS,
    gcTime: 0,
    meta: { isEphemeral: true },
  });
}
