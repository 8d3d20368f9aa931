import { buildDocumentQuery } from "@core/lib/queryClient";
import { fetchProfiles } from "@core/profiles/service";
import { isPrivateMediaUrl } from "@pleins-phares/functions/domain/media";
import { hasModeratorRole } from "@pleins-phares/functions/domain/moderation";

const PAGE_SIZE = 20;

async function fetchPageWithProfiles(session, query, listUserIds) {
  const page = await session.database.getPage({ ...query, limit: PAGE_SIZE });
  await fetchProfiles(session, page.items.flatMap(listUserIds).filter(Boolean));
  return page;
}

export function fetchCases(session, { status, cursor }) {
  return fetchPageWithProfiles(
    session,
    {
      path: "moderation_cases",
      filters: [
        ["status", "==", status],
        ["owner_id", "!=", session.userId],
      ],
      order: [
        ["updated_at", "desc"],
        ["owner_id", "desc"],
      ],
      cursor,
    },
    (moderationCase) => [moderationCase.owner_id],
  );
}

export function fetchPendingRequests(session, { cursor }) {
  return fetchPageWithProfiles(
    session,
    { path: "certification_requests", filters: [["status", "==", "pending"]], order: [["created_at", "asc"]], cursor },
    (request) => [request.user_id],
  );
}

export function fetchDecisions(session, { cursor }) {
  return fetchPageWithProfiles(
    session,
    { path: "moderation_decisions", order: [["created_at", "desc"]], cursor },
    (decision) => [decision.subject_id, decision.moderator_id],
  );
}

export async function fetchCaseDetail(session, caseId) {
  const moderationCase = await session.runCommand("getCaseDetail", { caseId });
  await fetchProfiles(session, moderationCase.reports.map((report) => report.reporter_id).filter(Boolean));
  return moderationCase;
}

/** Tells whether the media of a listed case is private or hidden, and so readable only through fetchCaseDetail. */
export function needsSignedMedia({ status, content }) {
  const urls = [...content.image_urls, content.video_url, content.voice_note?.url].filter(Boolean);
  return urls.some((url) => status === "hidden" || isPrivateMediaUrl(url));
}

/** Returns the queue's copy of a case, without its reports, or undefined if there is none that can be shown. */
export function findListedCase(session, caseId) {
  const moderationCase = buildDocumentQuery(session, "moderation_cases", caseId).initialData();
  return moderationCase && !needsSignedMedia(moderationCase) ? { ...moderationCase, reports: [] } : undefined;
}

export async function signProof(session, applicantId) {
  const { url } = await session.runCommand("signCertificationProof", { applicantId });
  return url;
}

export function fetchOwnRequest({ database, userId }) {
  return database.getDocument(`certification_requests/${userId}`);
}

export function fetchSuspension({ database, userId }) {
  return database.getDocument(`users/${userId}/private/suspension`);
}

/** Replaces an ID token issued before the moderator role was granted. Resolves to the token's claims. */
export async function refreshRoleClaim({ queryClient }, auth) {
  await auth.authStateReady();
  const { claims } = await auth.currentUser.getIdTokenResult();
  if (hasModeratorRole(claims)) {
    return claims;
  }
  const { claims: refreshedClaims } = await auth.currentUser.getIdTokenResult(true);
  // The rules denied any read of the queue made with the previous token.
  await queryClient.invalidateQueries({ queryKey: ["moderation_cases"] });
  return refreshedClaims;
}

export function createReport(session, report) {
  return session.runCommand("createReport", report);
}

export function requestCertification(session, request) {
  return session.runCommand("requestCertification", request);
}

export function sendDecision(session, { commandName, ...input }) {
  return session.runCommand(commandName, input);
}
