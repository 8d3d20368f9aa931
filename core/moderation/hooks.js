import { useIsOnline } from "@core/lib/network";
import { buildPagedQuery } from "@core/lib/queryClient";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { useWrite } from "@core/lib/useWrite";
import { useOwnProfile } from "@core/profiles/hooks";
import { buildProfileQuery } from "@core/profiles/service";
import { SIGNED_URL_LIFETIME_MS } from "@pleins-phares/functions/domain/media";
import { hasModeratorRole } from "@pleins-phares/functions/domain/moderation";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import * as service from "./service";

const OWN_REQUEST_KEY = ["certification_requests", "own"];
// What a moderator reads is never stored on the phone, and another moderator can change it at any time.
const MODERATOR_QUERY_OPTIONS = { staleTime: 0, meta: { isEphemeral: true } };
const SIGNATURE_RENEWAL_INTERVAL_MS = SIGNED_URL_LIFETIME_MS / 2;

export function useIsModerator() {
  const profile = useOwnProfile();
  return Boolean(profile) && hasModeratorRole(profile);
}

/** Makes a moderator role usable as soon as it is granted. */
export function useRoleClaimRefresh() {
  const session = useSession();
  const { backend } = useServices();
  useQuery({
    queryKey: ["claims"],
    queryFn: () => service.refreshRoleClaim(session, backend.auth),
    enabled: useIsModerator(),
    ...MODERATOR_QUERY_OPTIONS,
  });
}

function useModeratorList(collection, fetchPage, filters = {}) {
  const session = useSession();
  return useInfiniteQuery(
    buildPagedQuery({
      queryKey: [collection, "list", filters],
      fetchPage: (cursor) => fetchPage(session, { ...filters, cursor }),
      ...MODERATOR_QUERY_OPTIONS,
    }),
  );
}

export function useCases(status) {
  return useModeratorList("moderation_cases", service.fetchCases, { status });
}

export function usePendingRequests() {
  return useModeratorList("certification_requests", service.fetchPendingRequests);
}

export function useDecisions() {
  return useModeratorList("moderation_decisions", service.fetchDecisions);
}

export function useCaseDetail(caseId) {
  const session = useSession();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ["moderation_cases", "detail", caseId],
    queryFn: () => service.fetchCaseDetail(session, caseId),
    placeholderData: isOnline ? () => service.findListedCase(session, caseId) : undefined,
    refetchInterval: SIGNATURE_RENEWAL_INTERVAL_MS,
    ...MODERATOR_QUERY_OPTIONS,
  });
}

/** Returns the function that resolves to the signed URL of an applicant's proof. */
export function useSignProof() {
  return useWrite(service.signProof);
}

/** Returns the function that sends `decision`, and takes `{ reason }` when the decision needs one. */
export function useSendDecision({ subjectId, commandName, input, invalidatedKeys }) {
  const subjectKey = buildProfileQuery(useSession(), subjectId).queryKey;
  const runWrite = useWrite(service.sendDecision, [["moderation_decisions"], subjectKey, ...invalidatedKeys]);
  return (fields) => runWrite({ commandName, ...input, ...fields });
}

export function useOwnRequest() {
  const session = useSession();
  return useQuery({ queryKey: OWN_REQUEST_KEY, queryFn: () => service.fetchOwnRequest(session), staleTime: 0 });
}

export function useRequestCertification() {
  return useWrite(service.requestCertification, [OWN_REQUEST_KEY]);
}

export function useCreateReport() {
  return useWrite(service.createReport);
}

export function useSuspension() {
  const session = useSession();
  return useQuery({
    queryKey: ["private", "suspension"],
    queryFn: () => service.fetchSuspension(session),
    staleTime: 0,
  });
}
