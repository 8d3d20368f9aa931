/** A Push that writes what it would send to the `recorded_pushes` collection. */
export function createRecordingPush(db) {
  return {
    async send(userId, payload) {
      await db.collection("recorded_pushes").add({ user_id: userId, payload });
    },
  };
}
