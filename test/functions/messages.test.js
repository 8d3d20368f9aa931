import { buildListing, NOW } from "../support/builders";
import { buildMessageInput, CONVERSATION_PATH, FRIENDSHIP_DOCUMENTS } from "../support/messages";
import { createUsers, readCollection, readDocument, runCommand, writeDocuments } from "../support/server";

const MESSAGES_PATH = `${CONVERSATION_PATH}/messages`;

function sendText(senderId, recipientId, overrides, contextOverrides) {
  return runCommand(senderId, "sendMessage", buildMessageInput(recipientId, overrides), contextOverrides);
}

beforeEach(() => createUsers("camille", "lea"));

describe("between friends", () => {
  beforeEach(() => writeDocuments(FRIENDSHIP_DOCUMENTS));

  test("stores a message with the caller as its sender", async () => {
    await sendText("camille", "lea");

    expect(await readCollection(MESSAGES_PATH)).toEqual([
      {
        id: "first",
        sender_id: "camille",
        kind: "text",
        text: "Salut",
        media_url: null,
        is_hidden: false,
        created_at: NOW,
      },
    ]);
  });

  test("orders messages of the same millisecond by commit", async () => {
    await sendText("camille", "lea");
    await sendText("lea", "camille", { messageId: "second" });

    expect((await readDocument(`${MESSAGES_PATH}/second`)).created_at).toEqual(new Date("2027-04-08T08:00:00.001Z"));
  });

  test("truncates the preview without splitting an emoji", async () => {
    await sendText("camille", "lea", { message: { kind: "text", text: "🏁".repeat(200) } });

    expect((await readDocument(CONVERSATION_PATH)).last_message.text).toBe(`${"🏁".repeat(140)}…`);
  });

  test("counts a retried message once", async () => {
    await sendText("camille", "lea");
    await sendText("camille", "lea");
    await sendText("camille", "lea", { messageId: "second" });

    expect((await readDocument("users/lea/indexes/messages")).unread_counts).toEqual({ camille: 2 });
  });

  test("pushes a retried message once, with the path of the chat", async () => {
    const push = { send: jest.fn() };

    await sendText("camille", "lea", {}, { push });
    await sendText("camille", "lea", {}, { push });

    expect(push.send.mock.calls).toMatchObject([["lea", { body: "Salut", data: { path: "chats/camille" } }]]);
  });

  test("refuses the id of the other participant's message", async () => {
    await sendText("camille", "lea");

    await expect(sendText("lea", "camille")).rejects.toMatchObject({ reason: "not_owner" });
  });

  test.each([
    ["a blank text", { kind: "text", text: " \n" }],
    ["2,001 characters", { kind: "text", text: "a".repeat(2001) }],
    ["a sender_id", { kind: "text", text: "Salut", sender_id: "lea" }],
  ])("refuses %s", (description, message) =>
    expect(sendText("camille", "lea", { message })).rejects.toMatchObject({ reason: "invalid_input" }),
  );

  test("refuses a deleted recipient", async () => {
    await writeDocuments({ "users/lea": { deleted_at: NOW } });

    await expect(sendText("camille", "lea")).rejects.toMatchObject({ reason: "recipient_unavailable" });
  });

  describe("markConversationRead", () => {
    beforeEach(async () => {
      await sendText("camille", "lea");
      await runCommand("lea", "markConversationRead", { otherUserId: "camille" });
    });

    test("clears the unread count", async () => {
      expect((await readDocument("users/lea/indexes/messages")).unread_counts).toEqual({});
    });

    test("records a read time that later messages keep", async () => {
      await sendText("camille", "lea", { messageId: "second" });

      expect((await readDocument(CONVERSATION_PATH)).read_times).toEqual({ lea: NOW });
    });
  });
});

describe("between users who are not friends", () => {
  beforeEach(() => writeDocuments({ "listings/sale": buildListing() }));

  test("refuses a message without a listing", () =>
    expect(sendText("camille", "lea")).rejects.toMatchObject({ reason: "friendship_required" }));

  test("refuses a seller who writes first", () =>
    expect(sendText("lea", "camille", { listingId: "sale" })).rejects.toMatchObject({ reason: "friendship_required" }));

  test("refuses a message to oneself", () =>
    expect(sendText("lea", "lea", { listingId: "sale" })).rejects.toMatchObject({ reason: "invalid_input" }));

  describe("once a buyer has written about an active listing", () => {
    beforeEach(() => sendText("camille", "lea", { listingId: "sale" }));

    test("the seller can answer, and the listing stays pinned", async () => {
      await sendText("lea", "camille", { messageId: "second" });

      expect(await readDocument(CONVERSATION_PATH)).toMatchObject({
        listing_id: "sale",
        last_message: { id: "second" },
      });
    });

    test.each([{ status: "sold" }, { status: "withdrawn" }, { is_hidden: true }])(
      "a listing with %j closes the conversation",
      async (fields) => {
        await writeDocuments({ "listings/sale": fields });

        await expect(sendText("camille", "lea", { messageId: "second" })).rejects.toMatchObject({
          reason: "conversation_closed",
        });
      },
    );

    test("friends keep writing after the sale", async () => {
      await writeDocuments({ "listings/sale": { status: "sold" }, ...FRIENDSHIP_DOCUMENTS });

      await sendText("camille", "lea", { messageId: "second" });

      expect(await readCollection(MESSAGES_PATH)).toHaveLength(2);
    });

    test.each([
      ["camille", "lea"],
      ["lea", "camille"],
    ])("the seller's block stops %s from writing to %s", async (senderId, recipientId) => {
      await runCommand("lea", "blockUser", { otherUserId: "camille" });

      await expect(sendText(senderId, recipientId, { messageId: "second" })).rejects.toMatchObject({
        reason: "blocked",
      });
    });
  });
});
