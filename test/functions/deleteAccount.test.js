import { purgeAccount } from "../../functions/account/purgeAccount";
import { removeRelations } from "../../functions/account/removeRelations";
import { notifySavers } from "../../functions/gatherings/notifySavers";
import { runMaintenance } from "../../functions/runMaintenance";
import {
  addReaction,
  buildToken,
  completeDeletion,
  createFriendship,
  createGathering,
  requestDeletion,
  resumeDeletions,
  sendText,
} from "../support/account";
import { context, createUsers, readCollection, readDocument, runCommand } from "../support/server";

/** Runs `action` just before the commit of the next batch. */
function interruptNextBatch(action) {
  const batch = context.db.batch();
  const commitBatch = batch.commit.bind(batch);
  batch.commit = () => action().then(commitBatch);
  jest.spyOn(context.db, "batch").mockReturnValueOnce(batch);
}

beforeEach(() => createUsers("zoltan", "lea"));

describe("the command", () => {
  test.each([
    ["a password sign-in older than 5 minutes", { ageMinutes: 6 }],
    ["an account switch", { provider: "custom" }],
  ])("refuses the token of %s", async (description, tokenOptions) => {
    await expect(requestDeletion("zoltan", buildToken(tokenOptions))).rejects.toMatchObject({
      reason: "password_confirmation_required",
    });
  });

  test("hides and blanks the profile before the purge", async () => {
    await requestDeletion("zoltan");

    expect(await readDocument("users/zoltan")).toMatchObject({ is_hidden: true, handle: "", display_name: "" });
  });

  test("accepts a retry", async () => {
    await requestDeletion("zoltan");

    await expect(requestDeletion("zoltan")).resolves.toBeNull();
  });
});

describe("the purge", () => {
  test("leaves an account whose deletion was not requested", async () => {
    await purgeAccount(context, "zoltan");

    expect(await readDocument("handles/zoltan")).toMatchObject({ user_id: "zoltan" });
  });

  test("starts from maintenance when its trigger was lost", async () => {
    await requestDeletion("zoltan");

    await runMaintenance({ ...context, now: new Date("2027-04-08T08:10:00Z") });

    expect(await readDocument("handles/zoltan")).toBeNull();
  });

  test("is resumed although the purge of another account fails", async () => {
    await Promise.all([requestDeletion("lea"), requestDeletion("zoltan")]);
    jest.spyOn(context.auth, "deleteUser").mockRejectedValueOnce(new Error("unreachable"));

    await expect(resumeDeletions(10)).rejects.toThrow("1 of 2 account purges failed");

    expect(await readDocument("handles/zoltan")).toBeNull();
  });

  test("deletes the Auth user", async () => {
    await context.auth.createUser({ uid: "zoltan" });

    await completeDeletion("zoltan");

    await expect(context.auth.getUser("zoltan")).rejects.toMatchObject({ code: "auth/user-not-found" });
  });

  test("does not let an unexpired ID token create the profile again", async () => {
    await requestDeletion("zoltan");
    await purgeAccount(context, "zoltan");

    await resumeDeletions(59);

    await expect(createUsers("zoltan")).rejects.toMatchObject({ reason: "account_deleted" });
  });

  test("removes a pending friend request and its notification", async () => {
    await runCommand("zoltan", "sendFriendRequest", { otherUserId: "lea" });

    await completeDeletion("zoltan");

    expect(await readDocument("users/lea/indexes/relations")).toMatchObject({ incoming_request_ids: [] });
    expect(await readCollection("users/lea/notifications")).toEqual([]);
  });

  test("decrements a friend's count once when its trigger is delivered twice at the same time", async () => {
    await createFriendship("lea", "zoltan");
    interruptNextBatch(() => removeRelations(context, "zoltan"));

    await Promise.allSettled([removeRelations(context, "zoltan")]);

    expect(await readDocument("users/lea")).toMatchObject({ friend_count: 0 });
  });

  test("names the remaining actor in a group of likes", async () => {
    await createUsers("max");
    await createGathering("lea", "vercors");
    await addReaction("max", "gathering_like", "vercors");
    await addReaction("zoltan", "gathering_like", "vercors");

    await completeDeletion("zoltan");

    expect(await readCollection("users/lea/notifications")).toMatchObject([
      { actor_ids: ["max"], params: { actor_id: "max", actor_name: "max" } },
    ]);
  });

  test("keeps a sent text without its sender", async () => {
    await createFriendship("lea", "zoltan");
    await sendText("zoltan", "lea", "sent");

    await completeDeletion("zoltan");

    const expectedMessage = { text: "Salut", sender_id: null };
    expect(await readDocument("conversations/lea~zoltan/messages/sent")).toMatchObject(expectedMessage);
    expect(await readDocument("conversations/lea~zoltan")).toMatchObject({ last_message: expectedMessage });
  });
});

describe("an upcoming gathering of a deleted account", () => {
  beforeEach(async () => {
    await createGathering("zoltan", "beaujolais");
    await addReaction("lea", "gathering_save", "beaujolais");
    await completeDeletion("zoltan");
  });

  test("is cancelled and has no organiser", async () => {
    expect(await readDocument("gatherings/beaujolais")).toMatchObject({ status: "cancelled", organiser_id: null });
  });

  test("notifies its saver once", async () => {
    const events = await readCollection("gatherings/beaujolais/events");

    await Promise.all(events.map((event) => notifySavers(context, event)));

    expect(await readCollection("users/lea/notifications")).toMatchObject([{ type: "gathering_cancelled" }]);
  });

  test("leaves the saver's favourites after ends_at", async () => {
    await runMaintenance({ ...context, now: new Date("2027-04-11T14:30:00Z") });

    expect(await readDocument("gatherings/beaujolais")).toBeNull();
    expect(await readDocument("users/lea/indexes/reactions")).toMatchObject({ saved_gathering_ids: [] });
  });
});
