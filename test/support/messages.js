import { NOW } from "./builders";

export const CONVERSATION_PATH = "conversations/camille~lea";
export const WAVEFORM = new Array(28).fill(60);

export function buildMessage(overrides) {
  return {
    sender_id: "lea",
    kind: "text",
    text: "Salut",
    media_url: null,
    is_hidden: false,
    created_at: NOW.getTime() - 60_000,
    ...overrides,
  };
}

export function buildConversation(overrides) {
  return {
    participant_ids: ["camille", "lea"],
    listing_id: null,
    last_message: { id: "first", sender_id: "lea", kind: "text", text: "Salut" },
    read_times: {},
    updated_at: NOW.getTime() - 60_000,
    ...overrides,
  };
}

/** The input of sendMessage for a text. */
export function buildMessageInput(recipientId, overrides) {
  return { messageId: "first", recipientId, message: { kind: "text", text: "Salut" }, ...overrides };
}

/** The relations indexes of Camille and Léa as friends, as `{ [path]: fields }`. */
export const FRIENDSHIP_DOCUMENTS = {
  "users/camille/indexes/relations": { friend_ids: ["lea"], excluded_user_ids: [] },
  "users/lea/indexes/relations": { friend_ids: ["camille"], excluded_user_ids: [] },
};

/** Resolves to the data that useLiveQuery would cache from the first snapshot. */
export function fetchLiveQuery({ queryClient }, { queryKey, subscribe }) {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribe((data) => {
      unsubscribe();
      resolve(queryClient.setQueryData(queryKey, data));
    }, reject);
  });
}
