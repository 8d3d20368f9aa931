import { createCommunity, MODERATOR_CLAIMS, runAsModerator, suspendLea } from "../support/moderationCommands";
import { runRoleScript } from "../support/roleScript";
import { context, readCollection, runCommand, WORKER_PROJECT_ID, writeDocuments } from "../support/server";

const EMAIL = "max@pleinsphares.example";

async function readClaims(userId) {
  return (await context.auth.getUser(userId)).customClaims;
}

beforeEach(createCommunity);

test.each([
  ["getCaseDetail", { caseId: "case" }],
  ["decideCase", { caseId: "case", action: "dismiss" }],
  ["suspendUser", { otherUserId: "lea", reason: "Spam" }],
  ["signCertificationProof", { applicantId: "lea" }],
  ["decideCertification", { applicantId: "lea", status: "approved" }],
  ["setRole", { otherUserId: "lea", role: "moderator" }],
])("%s refuses a user", (name, input) =>
  expect(runCommand("max", name, input)).rejects.toMatchObject({ reason: "forbidden" }),
);

test("a token without the claim is refused", () =>
  expect(runCommand("alex", "getCaseDetail", { caseId: "case" })).rejects.toMatchObject({ reason: "forbidden" }));

test("a revoked moderator is refused while their token still has the claim", async () => {
  await writeDocuments({ "users/alex": { role: "user" } });

  await expect(suspendLea()).rejects.toMatchObject({ reason: "forbidden" });
});

describe("the role of an account", () => {
  beforeEach(() => context.auth.createUser({ uid: "max", email: EMAIL }));
  afterEach(() => context.auth.deleteUser("max"));

  test("is granted by a moderator", async () => {
    await runAsModerator("setRole", { otherUserId: "max", role: "moderator" });
    const token = await readClaims("max");

    await expect(
      runCommand("max", "suspendUser", { otherUserId: "lea", reason: "Spam" }, { token }),
    ).resolves.toBeNull();
  });

  test("is revoked by a moderator", async () => {
    await context.auth.setCustomUserClaims("max", MODERATOR_CLAIMS);

    await runAsModerator("setRole", { otherUserId: "max", role: "user" });

    expect(await readClaims("max")).toEqual({ role: "user" });
  });

  test("is granted and logged by the operator script", async () => {
    await runRoleScript(WORKER_PROJECT_ID, EMAIL, "moderator");

    expect(await readClaims("max")).toEqual({ role: "moderator" });
    expect(await readCollection("moderation_decisions")).toMatchObject([{ action: "grant_role", moderator_id: null }]);
  });
});

test("the operator script names an unknown e-mail", () =>
  expect(runRoleScript(WORKER_PROJECT_ID, "nobody@pleinsphares.example", "moderator")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("lookup of email nobody@pleinsphares.example"),
  }));
