import { screen } from "@testing-library/react-native";
import { buildUser } from "./builders";
import { buildConversation, buildMessage, CONVERSATION_PATH, FRIENDSHIP_DOCUMENTS } from "./messages";
import { renderScreen } from "./renderScreen";

export const MESSAGES_PATH = `${CONVERSATION_PATH}/messages`;

/** Camille and Léa are friends, and Léa has written "Salut". */
export const CHAT_DOCUMENTS = {
  ...FRIENDSHIP_DOCUMENTS,
  "users/lea": buildUser({ handle: "lea.desmo", display_name: "Léa Desmo" }),
  [CONVERSATION_PATH]: buildConversation(),
  [`${MESSAGES_PATH}/first`]: buildMessage(),
};

function signMessageMedia({ messages }) {
  return messages.map(({ id: messageId }) => ({
    messageId,
    url: `https://media.example/${messageId}/full?signature=1`,
    previewUrl: `https://media.example/${messageId}/medium?signature=1`,
  }));
}

/** Opens Camille's chat with Léa over CHAT_DOCUMENTS, and waits for `expectedText`. Other options go to renderScreen. */
export async function renderChat({ listingId, documents, commands, expectedText = "Salut", ...options } = {}) {
  const view = await renderScreen("Chat", {
    params: { userId: "lea", listingId },
    documents: { ...CHAT_DOCUMENTS, ...documents },
    commands: { signMessageMedia, ...commands },
    ...options,
  });
  await screen.findByText(expectedText);
  return view;
}

export function listCommandInputs(runCommand, commandName) {
  return runCommand.mock.calls.filter(([name]) => name === commandName).map(([, input]) => input);
}
