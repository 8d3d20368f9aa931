import { fetchProfiles } from "@core/profiles/service";

const PAGE_SIZE = 20;
// The most values that Firestore accepts in an "in" filter.
const MAX_FILTER_VALUE_COUNT = 30;

function splitIntoChunks(values, chunkSize) {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (value, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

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
  const pages = await Promise.all(
    splitIntoChunks(friendIds, MAX_FILTER_VALUE_COUNT).map((userIds) =>
      session.database.getPage({
        path: `gatherings/${gatheringId}/attendees`,
        filters: [["user_id", "in", userIds]],
        limit: MAX_FILTER_VALUE_COUNT,
      }),
    ),
  );
  return excludeRemovedUsers(
    session,
    pages.flatMap(({ items }) => items),
  );
}
