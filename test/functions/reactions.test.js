import { publishGathering } from "../support/gatherings";
import { createUsers, readDocument, runCommand, writeDocuments } from "../support/server";

function setReaction(userId, type, isActive) {
  return runCommand(userId, "setReaction", { type, targetId: "ride", isActive });
}

beforeEach(async () => {
  await createUsers("lea", "max");
  await publishGathering("lea", "ride");
});

test("a like returns the new count", async () => {
  await expect(setReaction("max", "gathering_like", true)).resolves.toEqual({ count: 1 });
});

test("a like is listed in the user's index", async () => {
  await setReaction("max", "gathering_like", true);

  expect(await readDocument("users/max/indexes/reactions")).toMatchObject({ liked_gathering_ids: ["ride"] });
});

test("a repeated like counts once", async () => {
  await setReaction("max", "gathering_like", true);
  await setReaction("max", "gathering_like", true);

  expect(await readDocument("gatherings/ride")).toMatchObject({ like_count: 1 });
});

test("removing a like that does not exist leaves the count at zero", async () => {
  await setReaction("max", "gathering_like", false);

  expect(await readDocument("gatherings/ride")).toMatchObject({ like_count: 0 });
});

test("removing a like leaves the save in place", async () => {
  await setReaction("max", "gathering_like", true);
  await setReaction("max", "gathering_save", true);

  await setReaction("max", "gathering_like", false);

  expect(await readDocument("gatherings/ride")).toMatchObject({ like_count: 0, save_count: 1 });
});

test("simultaneous likes are all counted", async () => {
  const userIds = ["fan1", "fan2", "fan3", "fan4", "fan5"];
  await createUsers(...userIds);

  await Promise.all(userIds.map((userId) => setReaction(userId, "gathering_like", true)));

  expect(await readDocument("gatherings/ride")).toMatchObject({ like_count: 5 });
});

test("refuses a like of the user's own gathering", async () => {
  await expect(setReaction("lea", "gathering_like", true)).rejects.toMatchObject({ reason: "own_content" });
});

test("refuses a like across a block", async () => {
  await writeDocuments({ "users/max/indexes/relations": { excluded_user_ids: ["lea"] } });

  await expect(setReaction("max", "gathering_like", true)).rejects.toMatchObject({ reason: "blocked" });
});

test.each([
  [{ status: "cancelled" }, "gathering_cancelled"],
  [{ is_hidden: true }, "not_found"],
])("refuses a save of a gathering with %j", async (fields, reason) => {
  await writeDocuments({ "gatherings/ride": fields });

  await expect(setReaction("max", "gathering_save", true)).rejects.toMatchObject({ reason });
});

test("a save can be removed from a cancelled gathering", async () => {
  await setReaction("max", "gathering_save", true);
  await writeDocuments({ "gatherings/ride": { status: "cancelled" } });

  await expect(setReaction("max", "gathering_save", false)).resolves.toMatchObject({ count: 0 });
});

describe("attendance", () => {
  beforeEach(() => setReaction("max", "gathering_attendance", true));

  test("also saves the gathering", async () => {
    expect(await readDocument("users/max/indexes/reactions")).toMatchObject({
      attended_gathering_ids: ["ride"],
      saved_gathering_ids: ["ride"],
    });
  });

  test("counts once when it is repeated", async () => {
    await expect(setReaction("max", "gathering_attendance", true)).resolves.toEqual({ count: 1, linkedCount: 1 });
  });

  test("leaves the save in place when it is removed", async () => {
    await setReaction("max", "gathering_attendance", false);

    expect(await readDocument("gatherings/ride")).toMatchObject({ attendee_count: 0, save_count: 1 });
  });

  test("ends when the save is removed", async () => {
    await setReaction("max", "gathering_save", false);

    expect(await readDocument("gatherings/ride")).toMatchObject({ attendee_count: 0, save_count: 0 });
  });
});
