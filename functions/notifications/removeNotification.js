/** Removes a notification that no longer applies, such as a cancelled friend request. Its `id` can then be sent again. */
export async function removeNotification({ db }, recipientId, id) {
  await db.doc(`users/${recipientId}/notifications/${id}`).delete();
}
