import { FieldPath } from "firebase-admin/firestore";
import { buildGroupQuery, getOtherUserId } from "./queries.js";

const PAGE_SIZE = 50;

/** Returns a page of the ids of the users that the caller crossed in the hour and commune of `group`. */
export async function listGroupMembers({ db, userId }, { group, cursor }) {
  const query = buildGroupQuery(db, userId, group).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
  return {
    items: docs.map((snapshot) => getOtherUserId(snapshot.data(), userId)),
    nextCursor: docs.length === PAGE_SIZE ? docs.at(-1).id : null,
  };
}
