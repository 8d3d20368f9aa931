import { publishGathering } from "../support/gatherings";
import { createUsers, readCollection, readDocument, runCommand, writeDocuments } from "../support/server";

const SEVEN_DAYS_LATER = new Date("2027-04-15T08:00:00Z");
const NO_FRIENDSHIP = { friend_ids: [], incoming_request_ids: [], outgoing_request_ids: [] };

function runAsLea(name, overrides) {
  return runCommand("lea", name, { otherUserId: "max" }, overrides);
}

function runAsMax(name) {
  return runCommand("max", name, { otherUserId: "lea" });
}

/** Resolves to the relations of lea, then of max. */
function readRelations() {
  return Promise.all([readDocument("users/lea/indexes/relations"), readDocument("users/max/indexes/relations")]);
}

async function readFriendCounts() {
  const users = await readCollection("users");
  return users.map((user) => user.friend_count);
}

beforeEach(() => createUsers("lea", "max"));

test.each(["sendFriendRequest", "blockUser"])("%s refuses the caller's own id", async (name) => {
  await expect(runCommand("lea", name, { otherUserId: "lea" })).rejects.toMatchObject({ reason: "invalid_input" });
});

test("unblocking a user who is not blocked writes nothing about that user", async () => {
  await runAsLea("unblockUser");

  expect(await readDocument("ping_states/max")).toBeNull();
});

test("a request to a hidden user is refused", async () => {
  await writeDocuments({ "users/max": { is_hidden: true } });

  await expect(runAsLea("sendFriendRequest")).rejects.toMatchObject({ reason: "not_found" });
});

test("a user with 5,000 friends cannot send a request", async () => {
  await writeDocuments({ "users/lea": { friend_count: 5000 } });

  await expect(runAsLea("sendFriendRequest")).rejects.toMatchObject({ reason: "friend_limit_reached" });
});

test("a request cannot be accepted once its sender has 5,000 friends", async () => {
  await runAsLea("sendFriendRequest");
  await writeDocuments({ "users/lea": { friend_count: 5000 } });

  await expect(runAsMax("acceptFriendRequest")).rejects.toMatchObject({ reason: "friend_limit_reached" });
});

test("two simultaneous opposite requests make one friendship", async () => {
  await Promise.all([runAsLea("sendFriendRequest"), runAsMax("sendFriendRequest")]);

  expect(await readCollection("friendships")).toMatchObject([{ status: "accepted" }]);
  expect(await readFriendCounts()).toEqual([1, 1]);
});

describe("a request from lea to max", () => {
  beforeEach(() => runAsLea("sendFriendRequest"));

  test("is listed for both users", async () => {
    expect(await readRelations()).toMatchObject([{ outgoing_request_ids: ["max"] }, { incoming_request_ids: ["lea"] }]);
  });

  test("is pushed once, even when sent twice", async () => {
    await runAsLea("sendFriendRequest");

    expect(await readCollection("recorded_pushes")).toMatchObject([
      { user_id: "max", payload: { data: { type: "friend_request", path: "friends?tab=requests" } } },
    ]);
  });

  test("cannot be accepted by its sender", async () => {
    await expect(runAsLea("acceptFriendRequest")).rejects.toMatchObject({ reason: "friend_request_missing" });
  });

  test("cannot be accepted once cancelled", async () => {
    await runAsLea("cancelFriendRequest");

    await expect(runAsMax("acceptFriendRequest")).rejects.toMatchObject({ reason: "friend_request_missing" });
  });

  test.each([
    ["cancelFriendRequest", runAsLea],
    ["declineFriendRequest", runAsMax],
    ["blockUser", runAsMax],
  ])("leaves both lists and max's inbox after %s", async (name, runAsCaller) => {
    await runAsCaller(name);

    expect(await readRelations()).toMatchObject([NO_FRIENDSHIP, NO_FRIENDSHIP]);
    expect(await readCollection("users/max/notifications")).toEqual([]);
  });

  describe("once accepted", () => {
    beforeEach(() => runAsMax("acceptFriendRequest"));

    test("becomes a friendship for both users", async () => {
      expect(await readRelations()).toMatchObject([
        { ...NO_FRIENDSHIP, friend_ids: ["max"] },
        { ...NO_FRIENDSHIP, friend_ids: ["lea"] },
      ]);
    });

    test("is counted once, even when accepted twice", async () => {
      await runAsMax("acceptFriendRequest");

      expect(await readFriendCounts()).toEqual([1, 1]);
    });

    test("notifies lea", async () => {
      expect(await readCollection("users/lea/notifications")).toMatchObject([
        { type: "friend_accepted", params: { actor_id: "max" }, path: "users/max" },
      ]);
    });

    test("is not ended by a late cancellation", async () => {
      await runAsLea("cancelFriendRequest");

      expect(await readFriendCounts()).toEqual([1, 1]);
    });

    test.each(["removeFriend", "blockUser"])("is ended for both users by %s", async (name) => {
      await runAsLea(name);

      expect(await readRelations()).toMatchObject([NO_FRIENDSHIP, NO_FRIENDSHIP]);
      expect(await readFriendCounts()).toEqual([0, 0]);
    });
  });

  describe("once declined", () => {
    beforeEach(() => runAsMax("declineFriendRequest"));

    test("cannot be sent again at once", async () => {
      await expect(runAsLea("sendFriendRequest")).rejects.toMatchObject({ reason: "friend_request_too_soon" });
    });

    test("cannot be sent again by blocking and unblocking", async () => {
      await runAsLea("blockUser");
      await runAsLea("unblockUser");

      await expect(runAsLea("sendFriendRequest")).rejects.toMatchObject({ reason: "friend_request_too_soon" });
    });

    test("can be sent again after 7 days", async () => {
      await runAsLea("sendFriendRequest", { now: SEVEN_DAYS_LATER });

      expect(await readCollection("friendships")).toMatchObject([{ requester_id: "lea", status: "pending" }]);
    });

    test("does not stop max from asking", async () => {
      await runAsMax("sendFriendRequest");

      expect(await readCollection("friendships")).toMatchObject([{ requester_id: "max", status: "pending" }]);
    });
  });
});

describe("after lea blocks max", () => {
  beforeEach(() => runAsLea("blockUser"));

  test("each is excluded for the other", async () => {
    expect(await readRelations()).toMatchObject([
      { blocked_user_ids: ["max"], excluded_user_ids: ["max"] },
      { blocked_user_ids: [], excluded_user_ids: ["lea"] },
    ]);
  });

  test.each([
    ["lea", runAsLea],
    ["max", runAsMax],
  ])("a request from %s is refused", async (userId, runAsCaller) => {
    await expect(runAsCaller("sendFriendRequest")).rejects.toMatchObject({ reason: "blocked" });
  });

  test("max's like is refused and not counted", async () => {
    await publishGathering("lea", "ride");

    const request = runCommand("max", "setReaction", { type: "gathering_like", targetId: "ride", isActive: true });

    await expect(request).rejects.toMatchObject({ reason: "blocked" });
    expect(await readDocument("gatherings/ride")).toMatchObject({ like_count: 0 });
  });

  test("lea can lift the exclusion", async () => {
    await runAsLea("unblockUser");

    expect(await readRelations()).toMatchObject([{ excluded_user_ids: [] }, { excluded_user_ids: [] }]);
  });

  test("max cannot lift the exclusion", async () => {
    await runAsMax("unblockUser");

    expect(await readRelations()).toMatchObject([{ excluded_user_ids: ["max"] }, { excluded_user_ids: ["lea"] }]);
  });

  test("lea's unblocking leaves max's own block in force", async () => {
    await runAsMax("blockUser");

    await runAsLea("unblockUser");

    expect(await readRelations()).toMatchObject([
      { blocked_user_ids: [], excluded_user_ids: ["max"] },
      { blocked_user_ids: ["lea"], excluded_user_ids: ["lea"] },
    ]);
  });
});
