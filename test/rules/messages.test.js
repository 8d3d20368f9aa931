import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { buildConversation, buildMessage, CONVERSATION_PATH } from "../support/messages";
import { getFirestoreAs } from "../support/rules";
import { writeDocuments } from "../support/server";

const MESSAGES_PATH = `${CONVERSATION_PATH}/messages`;

function listMessages(firestore) {
  return firestore.collection(MESSAGES_PATH).where("is_hidden", "==", false).limit(20).get();
}

function listConversationsOfLea(firestore) {
  return firestore.collection("conversations").where("participant_ids", "array-contains", "lea").limit(20).get();
}

beforeEach(() =>
  writeDocuments({ [CONVERSATION_PATH]: buildConversation(), [`${MESSAGES_PATH}/first`]: buildMessage() }),
);

describe("a participant", () => {
  test.each(["camille", "lea"])("%s reads the messages", (userId) =>
    assertSucceeds(listMessages(getFirestoreAs(userId))),
  );

  test("lists their conversations", () => assertSucceeds(listConversationsOfLea(getFirestoreAs("lea"))));

  test("reads a conversation that does not exist yet", () =>
    assertSucceeds(getFirestoreAs("lea").doc("conversations/lea~max").get()));

  test("cannot list hidden messages", () =>
    assertFails(getFirestoreAs("lea").collection(MESSAGES_PATH).limit(20).get()));

  test("cannot list messages without a limit", () =>
    assertFails(getFirestoreAs("lea").collection(MESSAGES_PATH).where("is_hidden", "==", false).get()));

  test.each([
    [`${MESSAGES_PATH}/second`, buildMessage()],
    [`${MESSAGES_PATH}/first`, buildMessage({ text: "Edited" })],
    [CONVERSATION_PATH, buildConversation({ listing_id: "sale" })],
    ["users/lea/indexes/messages", { unread_counts: {} }],
  ])("cannot write %s directly", (path, fields) => assertFails(getFirestoreAs("lea").doc(path).set(fields)));
});

describe.each([
  ["another user", "max", {}],
  ["a user whose id is part of a participant's", "cam", {}],
  ["a moderator", "max", { role: "moderator" }],
  ["a signed-out client", null, {}],
])("%s", (description, userId, claims) => {
  test("cannot read the conversation", () => assertFails(getFirestoreAs(userId, claims).doc(CONVERSATION_PATH).get()));

  test("cannot read the messages", () => assertFails(listMessages(getFirestoreAs(userId, claims))));

  test("cannot list a participant's conversations", () =>
    assertFails(listConversationsOfLea(getFirestoreAs(userId, claims))));
});
