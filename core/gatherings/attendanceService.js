import { readMatches } from "@core/lib/batchReads";
import { fetchProfiles } from "@core/profiles/service";

const PAGE_SIZE = 20;

async function excludeRemovedUsers(session, attendees) {
  const profiles = await fetchProfiles(
    session,
    attendees.map(({ id }) => id),
  );
  return attendees.filter((attendee, index) => profiles[index]);
}

/** Fetches a page of all the attendees, newest first. The rules allow it only to the organiser. */
export async function fetchAttendees(session, { gatheringId, cursor }) {
  const page = await session.database.getPage({
    path: `gatherings/${gatheringId}/attendees`,
    order: [["created_at", "desc"]],
    limit: PAGE_SIZE,
    cursor,
  });
  return { ...page, items: await excludeRemovedUsers(session, page.items) };
}

/** Resolves to the attendees among `friendIds`. */
export async function fetchAttendingFriends(session, { gatheringId, friendIds }) {
  const path = `gatherings/${gatheringId}/attendees`;
  return excludeRemovedUsers(session, await readMatches(session.database, { path }, "user_id", friendIds));
}
