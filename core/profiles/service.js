import { buildDocumentQuery, fetchDocuments, updateCachedDocument } from "@core/lib/queryClient";
import { subscribeWithRetry } from "@core/lib/subscribeWithRetry";
import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";

const PAGE_SIZE = 20;
// Sorts after every character of a handle.
const PREFIX_UPPER_BOUND = "~";
const PROFILE_STALE_TIME_MS = 10 * MINUTE_MS;

export function buildProfileQuery(session, userId) {
  return { ...buildDocumentQuery(session, "users", userId), staleTime: PROFILE_STALE_TIME_MS };
}

/**
 * Keeps the user's cached profile current. While the listener is open, the SDK answers a read of that document from
 * its last snapshot, so a refetch alone can miss a write. Returns the function that unsubscribes.
 */
export function subscribeToOwnProfile(session) {
  const { database, queryClient, userId } = session;
  return subscribeWithRetry(
    (onData, onError) => database.subscribeToDocument(`users/${userId}`, onData, onError),
    (profile) => updateCachedDocument(queryClient, "users", userId, profile ?? {}),
    () => queryClient.invalidateQueries({ queryKey: buildProfileQuery(session, userId).queryKey }),
  );
}

/**
 * Fetches the missing and stale profiles of a page, so that useListedProfile reads nothing.
 * Resolves to the profiles in order, with null for a removed user.
 */
export function fetchProfiles(session, userIds) {
  return fetchDocuments(session, "users", userIds, PROFILE_STALE_TIME_MS);
}

export function searchProfiles({ database }, { handlePrefix, cursor }) {
  return database.getPage({
    path: "users",
    filters: [
      ["is_hidden", "==", false],
      ["handle", ">=", handlePrefix],
      ["handle", "<", handlePrefix + PREFIX_UPPER_BOUND],
    ],
    order: [["handle", "asc"]],
    limit: PAGE_SIZE,
    cursor,
  });
}

/** The profiles with the most friends in `dept`, or in all of France when `dept` is null. */
export function fetchPopularProfiles({ database }, { dept, cursor }) {
  return database.getPage({
    path: "users",
    filters: [["is_hidden", "==", false], ...(dept ? [["home_dept", "==", dept]] : [])],
    order: [["friend_count", "desc"]],
    limit: PAGE_SIZE,
    cursor,
  });
}

export function createProfile(session, profile) {
  return session.runCommand("createProfile", profile);
}

export function updateProfile(session, changes) {
  return session.runCommand("updateProfile", changes);
}
