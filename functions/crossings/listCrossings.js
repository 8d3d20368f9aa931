// Crossings are read through commands: Firestore gives every reader of a document its exact creation time.
import { CROSSING_RETENTION_MS, GROUP_PREVIEW_COUNT } from "../domain/crossings.js";
import { parseSnapshot } from "../lib/documents.js";
import { buildGroupQuery, buildPairCrossingsQuery, buildUserCrossingsQuery, getOtherUserId } from "./queries.js";

const PAGE_SIZE = 30;
const MIN_COLLAPSED_USER_COUNT = 5;

/** Returns the `{ key, userIds }` of each run of `crossings` with one hour and commune. */
function groupCrossings(crossings, userId) {
  const groups = [];
  for (const crossing of crossings) {
    const key = { crossed_at: crossing.crossed_at.getTime(), commune: crossing.commune };
    const lastKey = groups.at(-1)?.key;
    if (lastKey?.crossed_at !== key.crossed_at || lastKey.commune !== key.commune) {
      groups.push({ key, userIds: [] });
    }
    groups.at(-1).userIds.push(getOtherUserId(crossing, userId));
  }
  return groups;
}

async function countGroupMembers({ db, userId }, key) {
  const snapshot = await buildGroupQuery(db, userId, key).count().get();
  return snapshot.data().count;
}

async function buildUserItem({ db, userId }, key, otherUserId) {
  const { docs } = await buildPairCrossingsQuery(db, [userId, otherUserId]).get();
  const occurrenceCount = docs.filter((snapshot) => snapshot.get("crossed_at").toMillis() <= key.crossed_at).length;
  return { ...key, type: "user", user_id: otherUserId, occurrence_count: occurrenceCount };
}

async function buildItems(context, { key, userIds }, isTruncated) {
  const userCount = isTruncated ? await countGroupMembers(context, key) : userIds.length;
  if (userCount >= MIN_COLLAPSED_USER_COUNT) {
    return [{ ...key, type: "group", user_count: userCount, preview_user_ids: userIds.slice(0, GROUP_PREVIEW_COUNT) }];
  }
  return Promise.all(userIds.map((otherUserId) => buildUserItem(context, key, otherUserId)));
}

/** Returns a page of the caller's crossings, newest first. A large group is one item, whatever its size. */
export async function listCrossings(context, { cursor }) {
  const { db, userId, now } = context;
  const query = buildUserCrossingsQuery(db, userId)
    .where("crossed_at", ">", new Date(now - CROSSING_RETENTION_MS))
    .orderBy("crossed_at", "desc")
    .orderBy("commune")
    .limit(PAGE_SIZE);
  const { docs } = await (cursor ? query.startAfter(new Date(cursor.crossed_at), cursor.commune) : query).get();
  const groups = groupCrossings(docs.map(parseSnapshot), userId);

  // The limit may cut the last group. It is counted if it is already large, and left to the next page otherwise.
  const truncatedGroup = docs.length === PAGE_SIZE ? groups.at(-1) : null;
  if (truncatedGroup && truncatedGroup.userIds.length < MIN_COLLAPSED_USER_COUNT) {
    groups.pop();
  }
  const items = await Promise.all(groups.map((group) => buildItems(context, group, group === truncatedGroup)));
  return { items: items.flat(), nextCursor: truncatedGroup ? groups.at(-1).key : null };
}
