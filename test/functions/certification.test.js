import { NOW } from "../support/builders";
import { createCommunity, runAsModerator } from "../support/moderationCommands";
import { context, readCollection, readDocument, runCommand, uploadMedia } from "../support/server";

const APPROVAL = { applicantId: "lea", status: "approved" };
const REFUSAL = { applicantId: "lea", status: "refused", reason: "Justificatif illisible" };

function requestCertification({ now = NOW, ...overrides } = {}) {
  const input = { requestId: "first", reason: "Je dirige un club", proofUrl: null, ...overrides };
  return runCommand("lea", "requestCertification", input, { now });
}

beforeEach(createCommunity);

test("one of two simultaneous requests is accepted", async () => {
  const results = await Promise.allSettled([requestCertification(), requestCertification({ requestId: "second" })]);

  expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("another user's proof is refused", async () => {
  const { url: proofUrl } = await uploadMedia("max", "certification_proof");

  await expect(requestCertification({ proofUrl })).rejects.toMatchObject({ reason: "media_not_found" });
});

test("a moderator cannot decide their own request", async () => {
  await runAsModerator("requestCertification", { requestId: "first", reason: "Je modère", proofUrl: null });

  await expect(runAsModerator("decideCertification", { ...APPROVAL, applicantId: "alex" })).rejects.toMatchObject({
    reason: "own_case",
  });
});

describe("a pending request", () => {
  beforeEach(() => requestCertification());

  test("refuses another", () =>
    expect(requestCertification({ requestId: "second" })).rejects.toMatchObject({ reason: "request_already_pending" }));

  test("accepts its own retry", () => expect(requestCertification()).resolves.toBeNull());

  test("certifies the profile when approved", async () => {
    await runAsModerator("decideCertification", APPROVAL);

    expect(await readDocument("users/lea")).toMatchObject({ certified: true });
  });

  test("cannot be refused without a reason", () =>
    expect(runAsModerator("decideCertification", { ...REFUSAL, reason: " " })).rejects.toMatchObject({
      reason: "invalid_input",
    }));
});

describe("a refusal", () => {
  beforeEach(async () => {
    await requestCertification();
    await runAsModerator("decideCertification", REFUSAL);
  });

  test("gives the applicant the reason", async () => {
    expect(await readCollection("users/lea/notifications")).toMatchObject([
      { type: "certification_refused", params: { reason: "Justificatif illisible" }, path: "certification" },
    ]);
  });

  test("cannot be turned into an approval", () =>
    expect(runAsModerator("decideCertification", APPROVAL)).rejects.toMatchObject({ reason: "already_decided" }));

  test("refuses a new request one second before 30 days", () =>
    expect(requestCertification({ now: new Date("2027-05-08T07:59:59Z") })).rejects.toMatchObject({
      reason: "certification_too_soon",
    }));

  test("allows a new request after 30 days", () =>
    expect(requestCertification({ now: new Date("2027-05-08T08:00:00Z") })).resolves.toBeNull());
});

describe("a revocation", () => {
  beforeEach(async () => {
    await requestCertification();
    await runAsModerator("decideCertification", APPROVAL);
    await runAsModerator("revokeCertification", { otherUserId: "lea", reason: "Club dissous" });
  });

  test("removes the badge", async () => {
    expect(await readDocument("users/lea")).toMatchObject({ certified: false });
  });

  test("gives the user the reason", async () => {
    expect(await readCollection("users/lea/notifications")).toContainEqual(
      expect.objectContaining({ type: "certification_revoked", params: { reason: "Club dissous" } }),
    );
  });

  test("is logged", async () => {
    expect(await readCollection("moderation_decisions")).toContainEqual(
      expect.objectContaining({ action: "revoke_certification", subject_id: "lea", reason: "Club dissous" }),
    );
  });

  test("starts the cooldown of a refusal", () =>
    expect(requestCertification({ requestId: "second" })).rejects.toMatchObject({ reason: "certification_too_soon" }));
});

describe("a proof", () => {
  let proofUrl;

  beforeEach(async () => {
    proofUrl = (await uploadMedia("lea", "certification_proof")).url;
    await requestCertification({ proofUrl });
  });

  test("is readable by a moderator through a signed URL", async () => {
    const { url } = await runAsModerator("signCertificationProof", { applicantId: "lea" });

    expect((await fetch(url)).status).toBe(200);
  });

  test("is deleted by the decision", async () => {
    await runAsModerator("decideCertification", APPROVAL);

    expect(await context.mediaStore.read(proofUrl)).toBeNull();
  });
});
