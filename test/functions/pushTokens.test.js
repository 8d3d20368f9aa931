import { context, createUsers, readCollection, runCommand } from "../support/server";

const TOKEN = "device-token-0001";

function registerToken(userId, token = TOKEN, contextOverrides = {}) {
  return runCommand(userId, "registerPushToken", { token, platform: "ios" }, contextOverrides);
}

beforeEach(async () => {
  await createUsers("lea", "max");
  await registerToken("lea");
});

test("a push reaches the registered token", async () => {
  await context.push.send("lea", {});

  expect(await readCollection("recorded_pushes")).toMatchObject([{ user_id: "lea", tokens: [TOKEN] }]);
});

test("a token belongs to the last account that registered it", async () => {
  await registerToken("max");

  expect(await readCollection("push_tokens")).toMatchObject([{ user_id: "max", token: TOKEN }]);
});

test("the owner unregisters a token", async () => {
  await runCommand("lea", "unregisterPushToken", { token: TOKEN });

  expect(await readCollection("push_tokens")).toEqual([]);
});

test("another account cannot unregister a token", async () => {
  await runCommand("max", "unregisterPushToken", { token: TOKEN });

  expect(await readCollection("push_tokens")).toMatchObject([{ user_id: "lea" }]);
});

test("an eleventh token replaces the oldest", async () => {
  const newerTokens = Array.from({ length: 10 }, (value, index) => ({
    user_id: "lea",
    token: `newer-token-${index}`,
    platform: "ios",
    updated_at: new Date("2027-04-09T08:00:00Z"),
  }));

  await Promise.all(newerTokens.map(context.push.register));

  expect((await readCollection("push_tokens")).map(({ token }) => token)).not.toContain(TOKEN);
});

test("refuses a token that contains a slash", async () => {
  await expect(registerToken("lea", "device/token/0002")).rejects.toMatchObject({ reason: "invalid_input" });
});
