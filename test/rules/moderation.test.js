import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { buildUser } from "../support/builders";
import { MODERATOR_CLAIMS } from "../support/moderationCommands";
import { getFirestoreAs } from "../support/rules";
import { writeDocuments } from "../support/server";

beforeEach(() =>
  writeDocuments({
    "users/lea": buildUser(),
    "users/alex": buildUser({ role: "moderator" }),
    "users/revoked": buildUser(),
    "users/suspended": buildUser({ role: "moderator", is_suspended: true, is_hidden: true }),
    "certification_requests/lea": { status: "pending" },
    "reports/first": { reporter_id: "lea" },
  }),
);

describe.each(["moderation_cases", "moderation_decisions", "certification_requests"])("the list of %s", (path) => {
  function readList(userId, claims, limit = 100) {
    return getFirestoreAs(userId, claims).collection(path).limit(limit).get();
  }

  test("is readable by a moderator", () => assertSucceeds(readList("alex", MODERATOR_CLAIMS)));

  test("is limited to 100 documents", () => assertFails(readList("alex", MODERATOR_CLAIMS, 101)));

  test.each([
    ["a signed-out caller", null, {}],
    ["a user", "lea", {}],
    ["a token without the claim", "alex", {}],
    ["a revoked moderator", "revoked", MODERATOR_CLAIMS],
    ["a suspended moderator", "suspended", MODERATOR_CLAIMS],
  ])("is denied to %s", (description, userId, claims) => assertFails(readList(userId, claims)));
});

test("an applicant reads their request", () =>
  assertSucceeds(getFirestoreAs("lea").doc("certification_requests/lea").get()));

test("another user does not read a request", () =>
  assertFails(getFirestoreAs("max").doc("certification_requests/lea").get()));

test("a moderator reads a suspended profile", () =>
  assertSucceeds(getFirestoreAs("alex", MODERATOR_CLAIMS).doc("users/suspended").get()));

test("a revoked moderator does not read a suspended profile", () =>
  assertFails(getFirestoreAs("revoked", MODERATOR_CLAIMS).doc("users/suspended").get()));

test("a suspended user reads the reason", () =>
  assertSucceeds(getFirestoreAs("suspended").doc("users/suspended/private/suspension").get()));

describe.each([
  ["lea", {}],
  ["alex", MODERATOR_CLAIMS],
])("from the app, %s", (userId, claims) => {
  test("cannot read a report", () => assertFails(getFirestoreAs(userId, claims).doc("reports/first").get()));

  test.each([
    ["reports/first", { status: "dismissed" }],
    ["moderation_cases/first", { status: "hidden" }],
    ["moderation_decisions/first", { action: "hide" }],
    ["certification_requests/lea", { status: "approved" }],
    ["users/lea", { certified: true }],
    ["users/lea", { role: "moderator" }],
    ["users/lea/private/suspension", { reason: "" }],
  ])("cannot write %s with %j", (path, fields) =>
    assertFails(getFirestoreAs(userId, claims).doc(path).set(fields, { merge: true })),
  );
});
