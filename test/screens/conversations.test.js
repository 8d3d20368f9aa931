import { screen, waitFor } from "@testing-library/react-native";
import { pressButton, typeText } from "../support/interactions";
import { CONVERSATION_PATH } from "../support/messages";
import { CHAT_DOCUMENTS } from "../support/renderChat";
import { renderScreen } from "../support/renderScreen";

const UNREAD_PATH = "users/camille/indexes/messages";
const BLOCKED = { "users/camille/indexes/relations": { friend_ids: [], excluded_user_ids: ["lea"] } };

function renderConversations(documents) {
  return renderScreen("Conversations", { documents: { ...CHAT_DOCUMENTS, ...documents } });
}

test("the Home badge counts the unread messages of unblocked users", async () => {
  await renderScreen("Tabs", {
    documents: { ...BLOCKED, [UNREAD_PATH]: { unread_counts: { lea: 5, max: 2, tom: 1 } } },
  });

  expect(await screen.findByRole("button", { name: "Messages, 3 unread" })).toBeOnTheScreen();
});

describe("the conversation list", () => {
  test("shows a message as it arrives", async () => {
    const { database } = await renderConversations();
    await screen.findByText("Salut");

    database.setDocument(CONVERSATION_PATH, { last_message: { sender_id: "lea", kind: "voice", text: "" } });
    database.setDocument(UNREAD_PATH, { unread_counts: { lea: 1 } });

    const row = await screen.findByRole("button", { name: "1 unread" });
    await waitFor(() => expect(row).toHaveTextContent(/Léa Desmo.*Voice note/));
  });

  test("reads no profile row by row when it reopens later", async () => {
    const { database, session } = await renderScreen("Tabs", { documents: CHAT_DOCUMENTS });
    await pressButton("Messages");
    await screen.findByText("Salut");
    await pressButton("Back");
    session.queryClient.setQueryData(["users", "document", "lea"], (profile) => profile, { updatedAt: 1 });

    await pressButton("Messages");

    expect(database.getDocument).not.toHaveBeenCalledWith("users/lea");
  });

  test("names a deleted account", async () => {
    await renderConversations({ "users/lea": null });

    expect(await screen.findByText("Deleted account")).toBeOnTheScreen();
  });

  test("leaves out a blocked user", async () => {
    await renderConversations(BLOCKED);

    expect(await screen.findByText("No conversations yet")).toBeOnTheScreen();
  });

  test("reopens a chat with its unsent text", async () => {
    await renderConversations();
    await pressButton("Léa Desmo");
    await typeText("Your message", "Dimanche");

    await pressButton("Back");
    await pressButton("Léa Desmo");

    expect(await screen.findByDisplayValue("Dimanche")).toBeOnTheScreen();
  });
});
