import {
  buildConversationQuery,
  buildMessagesQuery,
  buildUnreadIndexQuery,
  fetchConversations,
  loadOlderMessages,
  unloadOlderMessages,
} from "@core/messages/service";
import {
  buildMessage,
  buildMessageInput,
  CONVERSATION_PATH,
  fetchLiveQuery,
  FRIENDSHIP_DOCUMENTS,
} from "../support/messages";
import { createServiceSession } from "../support/rules";
import { createUsers, runCommand, writeDocuments } from "../support/server";

let session;

beforeEach(() => {
  session = createServiceSession("camille");
});

describe("after a message from Léa", () => {
  beforeEach(async () => {
    await createUsers("camille", "lea");
    await writeDocuments(FRIENDSHIP_DOCUMENTS);
    await runCommand("lea", "sendMessage", buildMessageInput("camille"));
  });

  test("conversations are listed newest first, also with a participant whose profile is gone", async () => {
    await writeDocuments({
      "conversations/camille~gone": { participant_ids: ["camille", "gone"], updated_at: new Date("2027-01-01") },
    });

    const { items } = await fetchConversations(session);

    expect(items).toMatchObject([{ other_user_id: "lea" }, { other_user_id: "gone" }]);
  });

  test("the conversation listener delivers the last message", async () => {
    const conversation = await fetchLiveQuery(session, buildConversationQuery(session, "lea"));

    expect(conversation.last_message).toEqual({ id: "first", sender_id: "lea", kind: "text", text: "Salut" });
  });

  test("the unread listener delivers the count", async () => {
    const index = await fetchLiveQuery(session, buildUnreadIndexQuery(session));

    expect(index.unread_counts).toEqual({ lea: 1 });
  });
});

describe("with the older page of 25 messages loaded", () => {
  function getLoadedPage() {
    return session.queryClient.getQueryData(buildMessagesQuery(session, "lea").queryKey);
  }

  beforeEach(async () => {
    const entries = Array.from({ length: 25 }, (value, index) => [
      `${CONVERSATION_PATH}/messages/message${index}`,
      buildMessage({ created_at: new Date(index), is_hidden: index === 1 }),
    ]);
    await writeDocuments(Object.fromEntries(entries));
    const { nextCursor } = await fetchLiveQuery(session, buildMessagesQuery(session, "lea"));
    await loadOlderMessages(session, "lea", nextCursor);
  });

  test("the visible older messages follow the newest page", () => {
    expect(
      getLoadedPage()
        .items.slice(19)
        .map(({ id }) => id),
    ).toEqual(["message5", "message4", "message3", "message2", "message0"]);
  });

  test("unloading keeps the cursor of the newest page", () => {
    unloadOlderMessages(session, "lea");

    expect(getLoadedPage().nextCursor).toEqual({ id: "message5", created_at: 5 });
  });
});
