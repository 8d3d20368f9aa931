import { useRelations, useUnblockedItems } from "@core/friends/relations";
import { buildPagedQuery } from "@core/lib/queryClient";
import { useSession } from "@core/lib/session";
import { useLiveQuery } from "@core/lib/useLiveQuery";
import { useMediaStore } from "@core/media/hooks";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { createStore, useStore } from "zustand";
import { createOutbox } from "./outbox";
import { buildUnreadIndexQuery, CONVERSATION_LIST_KEY, fetchConversations } from "./service";

const NO_UNREAD_COUNTS = {};

/** Returns `{ [senderId]: count }`, kept current by a listener. */
export function useUnreadCounts() {
  return useLiveQuery(buildUnreadIndexQuery(useSession())).data?.unread_counts ?? NO_UNREAD_COUNTS;
}

/** Returns the number of unread messages in the conversations that the list shows. */
export function useUnreadMessageCount() {
  const { excluded_user_ids: excludedUserIds } = useRelations();
  return Object.entries(useUnreadCounts())
    .filter(([senderId]) => !excludedUserIds.includes(senderId))
    .reduce((sum, [, count]) => sum + count, 0);
}

/** Returns the paged `query`, its unblocked `items` and the `unreadCounts` by sender id. */
export function useConversations() {
  const session = useSession();
  const unreadCounts = useUnreadCounts();
  const query = useInfiniteQuery(
    buildPagedQuery({
      queryKey: CONVERSATION_LIST_KEY,
      fetchPage: (cursor) => fetchConversations(session, cursor),
      // Under an open chat, the list would be fetched again after every message.
      enabled: useIsFocused(),
      refetchOnMount: false,
    }),
  );

  // Every received message changes the unread counts, so the list needs no listener of its own.
  useEffect(() => {
    session.queryClient.invalidateQueries({ queryKey: CONVERSATION_LIST_KEY });
  }, [session, unreadCounts]);

  return { query, items: useUnblockedItems(query.data, "other_user_id"), unreadCounts };
}

export function useOutboxActions() {
  const mediaStore = useMediaStore();
  const { addEntry, sendEntry, removeEntry } = useSession().getStore(createOutbox).getState();
  return {
    sendMessage: (fields) => addEntry(fields, mediaStore),
    retryMessage: (entry) => sendEntry(entry, mediaStore),
    discardMessage: removeEntry,
  };
}

function createDraftStore() {
  return createStore(() => ({}));
}

/** Like useState for the text being typed to `recipientId`, but kept when the chat closes. */
export function useDraft(recipientId) {
  const store = useSession().getStore(createDraftStore);
  const draft = useStore(store, (drafts) => drafts[recipientId] ?? "");
  return [draft, (text) => store.setState({ [recipientId]: text })];
}
