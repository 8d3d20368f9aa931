// Messages can number thousands. The other types share documents of their owner, so they are updated one at a time.
const MESSAGE_CONCURRENCY = 100;

export const userTarget = {
  ownerField: "id",

  getReference: ({ db }, { targetId }) => db.doc(`users/${targetId}`),

  selectContent: ({ display_name, bio, avatar_url, banner_url }) => ({
    title: display_name,
    text: bio,
    image_urls: [avatar_url, banner_url].filter(Boolean),
  }),

  syncVisibility({ now }, transaction, user, { reference, reason }) {
    const suspensionReference = reference.collection("private").doc("suspension");
    transaction.update(reference, { is_suspended: user.is_hidden });
    if (user.is_hidden) {
      transaction.set(suspensionReference, { reason, created_at: now });
    } else {
      transaction.delete(suspensionReference);
    }
  },

  listDependents: (db, userId) => [
    { targetType: "listing", query: db.collection("listings").where("seller_id", "==", userId) },
    { targetType: "gathering", query: db.collection("gatherings").where("organiser_id", "==", userId) },
    { targetType: "story", query: db.collection("stories").where("author_id", "==", userId) },
    { targetType: "vehicle", query: db.collection("vehicles").where("owner_id", "==", userId) },
    {
      targetType: "message",
      query: db.collectionGroup("messages").where("sender_id", "==", userId),
      concurrency: MESSAGE_CONCURRENCY,
    },
  ],
};
