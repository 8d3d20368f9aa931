import * as z from "zod";
import { executeCommand } from "../../functions/lib/executeCommand";
import { context, createUsers, writeDocuments } from "../support/server";

const commands = {
  echoText: {
    handler: ({ userId }, { text }) => `${userId}: ${text}`,
    schema: z.strictObject({ text: z.string().trim() }),
    rateLimit: { maxCallCount: 1, windowMs: 60_000 },
  },
};

function callCommand({ auth = { uid: "lea" }, now = context.now, ...data } = {}) {
  return executeCommand(
    commands,
    { ...context, now },
    { auth, data: { name: "echoText", userId: "lea", input: { text: " salut " }, ...data } },
  );
}

beforeEach(() => createUsers("lea", "max"));

test("passes the caller and the parsed input to the handler", async () => {
  await expect(callCommand()).resolves.toBe("lea: salut");
});

test.each([
  ["a caller without a token", { auth: null }, "unauthenticated"],
  ["a request prepared for another account", { auth: { uid: "max" } }, "account_mismatch"],
  ["a caller without a profile", { auth: { uid: "nobody" }, userId: "nobody" }, "profile_missing"],
  ["an unknown command", { name: "constructor" }, "unknown_command"],
  ["a mistyped field", { input: { text: 1 } }, "invalid_input"],
  ["an unknown field", { input: { text: "a", role: "moderator" } }, "invalid_input"],
])("refuses %s", async (description, request, reason) => {
  await expect(callCommand(request)).rejects.toMatchObject({ details: { reason } });
});

test.each([
  [{ is_suspended: true }, "account_suspended"],
  [{ deleted_at: new Date(0) }, "account_deleted"],
])("refuses an account with %j", async (fields, reason) => {
  await writeDocuments({ "users/lea": fields });

  await expect(callCommand()).rejects.toMatchObject({ reason });
});

test("refuses the simultaneous calls that exceed the rate limit", async () => {
  const results = await Promise.allSettled([callCommand(), callCommand(), callCommand()]);

  expect(results.map(({ reason: error }) => error?.reason).sort()).toEqual(["rate_limited", "rate_limited", undefined]);
});

describe("after the last call of a rate-limit window", () => {
  beforeEach(() => callCommand());

  test("refuses the same user", async () => {
    await expect(callCommand()).rejects.toMatchObject({ reason: "rate_limited" });
  });

  test("accepts another user", async () => {
    await expect(callCommand({ auth: { uid: "max" }, userId: "max" })).resolves.toBe("max: salut");
  });

  test("accepts one of two simultaneous calls in the next window", async () => {
    const now = new Date("2027-04-08T08:01:00Z");

    const results = await Promise.allSettled([callCommand({ now }), callCommand({ now })]);

    expect(results.map(({ reason: error }) => error?.reason).sort()).toEqual(["rate_limited", undefined]);
  });

  test("accepts the same user in the next window", async () => {
    await expect(callCommand({ now: new Date("2027-04-08T08:01:00Z") })).resolves.toBe("lea: salut");
  });
});
