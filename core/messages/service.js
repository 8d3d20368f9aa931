import { splitIntoChunks } from "@core/lib/batchReads";
import { buildPage } from "@core/lib/database";
import { fetchProfiles } from "@core/profiles/service";
import { buildConversationId, MAX_SIGNED_MESSAGE_COUNT } from "@pleins-phares/functions/domain/messages";

const PAGE_SIZE = 20;

export const CONVERSATION_LIST_KEY = ["conversations", "list"];

/** Each conversation of the page gets the `other_user_id` of its other participant. */
export async function fetchConversations(session, cursor) {
  const { database, userId } = session;
  const page = await database.getPage({
    path: "conversations",
    filters: [["participant_ids", "array-contains", userId]],
    order: [["updated_at", "desc"]],
    limit: PAGE_SIZE,
    cursor,
  });
  const otherUserIds = page.items.map((conversation) => conversation.participant_ids.find((id) => id !== userId));
  await fetchProfiles(session, otherUserIds);
  return { ...page, items: page.items.map((item, index) => ({ ...item, other_user_id: otherUserIds[index] })) };
}

export function buildUnreadIndexQuery({ database, userId }) {
  return {
    queryKey: ["indexes", "messages"],
    subscribe: (onData, onError) => database.subscribeToDocument(`users/${userId}/indexes/messages`, onData, onError),
  };
}

export function buildConversationQuery({ database, userId }, otherUserId) {
  const conversationId = buildConversationId(userId, otherUserId);
  return {
    queryKey: ["conversations", "document", conversationId],
    subscribe: (onData, onError) => database.subscribeToDocument(`conversations/${conversationId}`, onData, onError),
  };
}

function buildMessagePageQuery({ userId }, otherUserId) {
  return {
    path: `conversations/${buildConversationId(userId, otherUserId)}/messages`,
    filters: [["is_hidden", "==", false]],
    order: [["created_at", "desc"]],
    limit: PAGE_SIZE,
  };
}

function getMessagesKey(otherUserId) {
  return ["messages", otherUserId];
}

/** Extends the newest page with the older messages already loaded, unless that would leave a gap between them. */
export function mergeNewestPage(loadedPage, newestPage) {
  const loadedItems = loadedPage?.items ?? [];
  const overlapIndex = loadedItems.findIndex(({ id }) => id === newestPage.nextCursor?.id);
  if (overlapIndex === -1) {
    return newestPage;
  }
  return { items: [...newestPage.items, ...loadedItems.slice(overlapIndex + 1)], nextCursor: loadedPage.nextCursor };
}

/** Its data is `{ items, nextCursor }`, newest first. Only the newest page has a listener. */
export function buildMessagesQuery(session, otherUserId) {
  return {
    queryKey: getMessagesKey(otherUserId),
    subscribe: (onData, onError) =>
      session.database.subscribeToPage(
        buildMessagePageQuery(session, otherUserId),
        (newestPage) => onData((loadedPage) => mergeNewestPage(loadedPage, newestPage)),
        onError,
      ),
  };
}

export async function loadOlderMessages(session, otherUserId, cursor) {
  const olderPage = await session.database.getPage({ ...buildMessagePageQuery(session, otherUserId), cursor });
  session.queryClient.setQueryData(getMessagesKey(otherUserId), (loadedPage) =>
    // The listener may have replaced the loaded messages during the request.
    loadedPage?.nextCursor?.id === cursor.id
      ? { items: [...loadedPage.items, ...olderPage.items], nextCursor: olderPage.nextCursor }
      : loadedPage,
  );
}

/** Drops the older pages from the cache, since no listener keeps them current. */
export function unloadOlderMessages(session, otherUserId) {
  session.queryClient.setQueryData(getMessagesKey(otherUserId), (loadedPage) =>
    loadedPage?.items.length > PAGE_SIZE
      ? buildPage(loadedPage.items.slice(0, PAGE_SIZE), buildMessagePageQuery(session, otherUserId))
      : undefined,
  );
}

/** Resolves to the `{ [messageId]: { url, previewUrl } }` of `messages` in the conversation with `otherUserId`. */
export async function signMessageMedia(session, otherUserId, messages) {
  const inputs = messages.map(({ id, media_url }) => ({ id, media_url }));
  const batches = await Promise.all(
    splitIntoChunks(inputs, MAX_SIGNED_MESSAGE_COUNT).map((batch) =>
      session.runCommand("signMessageMedia", { otherUserId, messages: batch }),
    ),
  );
  return Object.fromEntries(batches.flat().map(({ messageId, ...urls }) => [messageId, urls]));
}

export function sendMessage(session, input) {
  return session.runCommand("sendMessage", input);
}

export function markConversationRead(session, otherUserId) {
  return session.runCommand("markConversationRead", { otherUserId });
}
