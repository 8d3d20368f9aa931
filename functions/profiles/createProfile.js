import { EMPTY_RELATIONS } from "../domain/friends.js";
import { getRelationsReference } from "../friends/relations.js";
import { CommandError } from "../lib/CommandError.js";

export async function createProfile({ db, userId, now }, { display_name, handle, language }) {
  const userReference = db.doc(`users/${userId}`);
  const handleReference = db.doc(`handles/${handle}`);

  await db.runTransaction(async (transaction) => {
    const [userSnapshot, handleSnapshot] = await transaction.getAll(userReference, handleReference);
    // A retry after a lost response.
    if (userSnapshot.exists) {
      return;
    }
    if (handleSnapshot.exists) {
      throw new CommandError("handle_taken", `handle ${handle} belongs to another user`);
    }
    transaction.create(handleReference, { user_id: userId });
    transaction.create(userReference, {
      handle,
      display_name,
      bio: "",
      avatar_url: null,
      avatar_is_gif: false,
      banner_url: null,
      home_dept: null,
      certified: false,
      role: "user",
      friend_count: 0,
      gathering_count: 0,
      vehicle_count: 0,
      main_vehicle: null,
      is_hidden: false,
      is_suspended: false,
      created_at: now,
      deleted_at: null,
    });
    transaction.set(db.doc(`users/${userId}/private/settings`), { language });
    transaction.set(db.doc(`users/${userId}/private/consents`), { terms_accepted_at: now });
    transaction.set(getRelationsReference(db, userId), EMPTY_RELATIONS);
  });
}
