import { buildDocumentQuery } from "@core/lib/queryClient";
import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";

const PROFILE_STALE_TIME_MS = 10 * MINUTE_MS;

export function buildProfileQuery(session, userId) {
  return { ...buildDocumentQuery(session, "users", userId), staleTime: PROFILE_STALE_TIME_MS };
}

/**
 * Fetches in parallel the profiles of a page that the cache lacks, so that the useProfile of its rows reads nothing.
 * Resolves to the profiles in order, with null for a removed user.
 */
export function fetchProfiles(session, userIds) {
  return Promise.all(userIds.map((userId) => session.queryClient.fetchQuery(buildProfileQuery(session, userId))));
}

export function createProfile(session, profile) {
  return session.runCommand("createProfile", profile);
}
