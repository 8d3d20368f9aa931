// What the rules require of a query, a token or a written value, beyond the callers of access.test.js.
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { createClient, getClient } from "../support/accessClients";

describe("a query", () => {
  test("without a limit is denied", () =>
    assertFails(getClient("owner").collection("users").where("is_hidden", "==", false).get()));

  test.each(["users", "gatherings", "vehicles", "conversations/friend~owner/messages"])(
    "that could return hidden %s is denied",
    (path) => assertFails(getClient("owner").collection(path).limit(20).get()),
  );

  test("that could return a stranger's friends-only stories is denied", () =>
    assertFails(
      getClient("stranger")
        .collection("stories")
        .where("author_id", "==", "owner")
        .where("is_hidden", "==", false)
        .where("is_expired", "==", false)
        .limit(20)
        .get(),
    ));
});

describe("the attendees", () => {
  function queryAttendees(userId) {
    return getClient(userId).collection("gatherings/visible/attendees").limit(20);
  }

  test("are all listed for the organiser", () => assertSucceeds(queryAttendees("owner").get()));

  test("are not all listed for the friend of one", () => assertFails(queryAttendees("friend").get()));

  test("are not listed when the query also names a stranger", () =>
    assertFails(queryAttendees("friend").where("user_id", "in", ["owner", "stranger"]).get()));
});

describe("a conversation", () => {
  test("is readable by a participant before it exists", () =>
    assertSucceeds(getClient("owner").doc("conversations/owner~stranger").get()));

  test("is not readable by a user whose id is part of a participant's", () =>
    assertFails(getClient("own").doc("conversations/friend~owner").get()));
});

describe("moderator access", () => {
  test("is denied to a query that could return a case about the moderator", () =>
    assertFails(getClient("moderator").collection("moderation_cases").limit(20).get()));

  test("is denied to a token without the claim", () =>
    assertFails(createClient("moderator", {}).collection("moderation_decisions").limit(20).get()));

  test("is denied to a revoked moderator whose token still has the claim", () =>
    assertFails(getClient("revoked").collection("moderation_decisions").limit(20).get()));
});

describe("a user", () => {
  test.each([
    ["discover", { swiped_ranges: "a".repeat(70_000) }],
    [
      "push_preferences",
      {
        gathering_changes: false,
        announcements: false,
        reminders: false,
        messages: false,
        friends: false,
        likes: false,
      },
    ],
  ])("can create their private/%s", (documentId, fields) =>
    assertSucceeds(getClient("friend").doc(`users/friend/private/${documentId}`).set(fields)),
  );

  test("can choose English", () =>
    assertSucceeds(getClient("owner").doc("users/owner/private/settings").update({ language: "en" })));

  test("cannot write once their account is deleted", () =>
    assertFails(getClient("deleted").doc("users/deleted/private/discover").set({ swiped_ranges: "{}" })));

  test("cannot create their profile", () =>
    assertFails(getClient("newcomer").doc("users/newcomer").set({ handle: "newcomer" })));

  test.each([
    "gatherings/visible/likes/friend",
    "gatherings/visible/saves/friend",
    "gatherings/visible/attendees/friend",
    "certification_requests/friend",
  ])("cannot create %s in their own name", (path) =>
    assertFails(getClient("friend").doc(path).set({ user_id: "friend" })),
  );

  test.each([
    ["users/owner", { role: "moderator" }],
    ["users/owner", { certified: true }],
    ["users/owner/private/settings", { language: "de" }],
    ["users/owner/private/settings", { role: "moderator" }],
    ["users/owner/private/push_preferences", { account: false }],
    ["users/owner/private/push_preferences", { likes: "no" }],
    ["users/owner/private/discover", { role: "moderator" }],
    ["users/owner/private/discover", { swiped_ranges: [] }],
  ])("cannot update %s with %j", (path, fields) => assertFails(getClient("owner").doc(path).update(fields)));

  test("cannot store swiped_ranges of 70,001 characters", () =>
    assertFails(
      getClient("owner")
        .doc("users/owner/private/discover")
        .update({ swiped_ranges: "a".repeat(70_001) }),
    ));
});
