import { useSession } from "@core/lib/session";
import { useLiveQuery } from "@core/lib/useLiveQuery";
import { useSignedUrls } from "@core/media/useSignedUrls";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { createOutbox } from "./outbox";
import { buildMessagesQuery, loadOlderMessages, signMessageMedia, unloadOlderMessages } from "./service";

const NO_MESSAGES = [];

function isStored(entry, storedMessages) {
  return storedMessages.some(({ id }) => id === entry.id);
}

// A message sent just before the chat closed may have left the newest page by the time the chat opens again.
function isSuperseded(entry, storedMessages) {
  return entry.status === "sent" && storedMessages.some((message) => message.created_at > entry.created_at);
}

/**
 * Returns the `messages` exchanged with `otherUserId`, newest first and starting with the outbox's, their live `query`,
 * `getMedia(message)`, which gives a `{ url, previewUrl }` once known, and the state of loading older ones.
 */
export function useMessages(otherUserId) {
  const session = useSession();
  const query = useLiveQuery(buildMessagesQuery(session, otherUserId));
  const storedMessages = query.data?.items ?? NO_MESSAGES;
  const { data: signedMedia } = useSignedUrls(
    storedMessages.filter((message) => message.media_url),
    (messages) => signMessageMedia(session, otherUserId, messages),
  );
  const { entries, fileUris, removeEntry } = useStore(session.getStore(createOutbox));
  const ownEntries = entries.filter(({ recipientId }) => recipientId === otherUserId);
  const olderRequest = useMutation({ mutationFn: (cursor) => loadOlderMessages(session, otherUserId, cursor) });

  useEffect(() => {
    ownEntries
      .filter((entry) => isStored(entry, storedMessages) || isSuperseded(entry, storedMessages))
      .forEach(removeEntry);
  }, [ownEntries, storedMessages, removeEntry]);

  useEffect(() => () => unloadOlderMessages(session, otherUserId), [session, otherUserId]);

  function getMedia({ id, file }) {
    const fileUri = file?.uri ?? fileUris[id];
    return fileUri ? { url: fileUri, previewUrl: fileUri } : signedMedia[id];
  }

  function loadOlderPage() {
    if (query.data?.nextCursor && !olderRequest.isPending) {
      olderRequest.mutate(query.data.nextCursor);
    }
  }

  return {
    query,
    messages: [...ownEntries.filter((entry) => !isStored(entry, storedMessages)), ...storedMessages],
    getMedia,
    pagination: { loadOlderPage, isPending: olderRequest.isPending, isError: olderRequest.isError },
  };
}
