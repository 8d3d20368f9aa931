export function buildUserPingsQuery(db, userId) {
  return db.collection("pings").where("user_id", "==", userId);
}

export function buildUserCrossingsQuery(db, userId) {
  return db.collection("crossings").where("user_ids", "array-contains", userId);
}

export function buildPairCrossingsQuery(db, userIds) {
  return db.collection("crossings").where("user_ids", "==", [...userIds].sort());
}

export function buildGroupQuery(db, userId, { crossed_at, commune }) {
  return buildUserCrossingsQuery(db, userId)
    .where("crossed_at", "==", new Date(crossed_at))
    .where("commune", "==", commune);
}

export function getOtherUserId(crossing, userId) {
  return crossing.user_ids.find((id) => id !== userId);
}
