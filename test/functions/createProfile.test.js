import { createUsers, readDocument, runCommand } from "../support/server";

const INPUT = { display_name: " Léa ", handle: " @Lea205 ", language: "fr", hasAcceptedTerms: true };

test("creates an ordinary profile with a normalized handle", async () => {
  await runCommand("lea", "createProfile", INPUT);

  expect(await readDocument("users/lea")).toMatchObject({
    handle: "lea205",
    display_name: "Léa",
    role: "user",
    certified: false,
  });
});

test("stores no private field in the profile, which every user can read", async () => {
  await runCommand("lea", "createProfile", INPUT);

  expect(Object.keys(await readDocument("users/lea")).sort()).toEqual([
    "avatar_is_gif",
    "avatar_url",
    "banner_url",
    "bio",
    "certified",
    "created_at",
    "deleted_at",
    "display_name",
    "friend_count",
    "gathering_count",
    "handle",
    "home_dept",
    "id",
    "is_hidden",
    "is_suspended",
    "main_vehicle",
    "role",
    "vehicle_count",
  ]);
});

test("refuses a handle that differs from a taken one only by case and @", async () => {
  await createUsers("lea205");

  await expect(runCommand("lea", "createProfile", INPUT)).rejects.toMatchObject({ reason: "handle_taken" });
});

test("gives a handle to only one of two simultaneous requests", async () => {
  const results = await Promise.allSettled([
    runCommand("lea", "createProfile", INPUT),
    runCommand("max", "createProfile", INPUT),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("leaves an existing profile unchanged", async () => {
  await createUsers("lea");

  await runCommand("lea", "createProfile", INPUT);

  expect(await readDocument("users/lea")).toMatchObject({ handle: "lea" });
});

test.each([{ hasAcceptedTerms: false }, { handle: "lé/a" }, { role: "moderator" }])(
  "refuses input with %j",
  async (overrides) => {
    await expect(runCommand("lea", "createProfile", { ...INPUT, ...overrides })).rejects.toMatchObject({
      reason: "invalid_input",
    });
  },
);
