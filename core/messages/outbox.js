import { getErrorReason, isTransientError } from "@core/lib/errors";
import { MEDIA_KINDS_BY_MESSAGE_KIND } from "@pleins-phares/functions/domain/messages";
import pLimit from "p-limit";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { CONVERSATION_LIST_KEY, sendMessage } from "./service";

// An unconfirmed message comes back as failed after a restart: nothing is sent without the user asking.
function selectStoredState({ entries }) {
  const unsentEntries = entries.filter(({ status }) => status !== "sent");
  return { entries: unsentEntries.map(({ uploadedUrl, ...entry }) => ({ ...entry, status: "failed" })) };
}

function buildCommandInput({ id, recipientId, listingId, kind, text, waveform, uploadedUrl }) {
  const fields = { text: { text }, photo: { media_url: uploadedUrl }, voice: { media_url: uploadedUrl, waveform } };
  return { messageId: id, recipientId, listingId, message: { kind, ...fields[kind] } };
}

/**
 * The account's messages that no listener has delivered yet. An entry has the fields of a message, plus `recipientId`,
 * `listingId`, `file`, `progress`, `reason` and a `status` of "sending", "sent" or "failed".
 * `fileUris` outlives the entries, so that a sent photo or voice note is not downloaded again.
 */
export function createOutbox(session) {
  const { database, queryClient, userId } = session;
  const runInOrder = pLimit(1);
  const store = createStore(
    persist(() => ({ entries: [], fileUris: {}, addEntry, sendEntry, removeEntry }), {
      name: "outbox",
      storage: createJSONStorage(() => session.storage),
      partialize: selectStoredState,
    }),
  );

  function updateEntry(id, fields) {
    store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.id === id ? { ...entry, ...fields } : entry)),
    }));
  }

  function removeEntry({ id }) {
    store.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
  }

  async function uploadFile({ id, kind, file }, mediaStore) {
    const uploadedUrl = await mediaStore.upload(file, MEDIA_KINDS_BY_MESSAGE_KIND[kind], {
      onProgress: (progress) => updateEntry(id, { progress }),
    });
    updateEntry(id, { uploadedUrl });
    store.setState(({ fileUris }) => ({ fileUris: { ...fileUris, [id]: file.uri } }));
    return uploadedUrl;
  }

  // A refusal means that the data from which the chat allowed writing is out of date.
  function invalidateAuthorization(recipientId) {
    const queryKeys = [
      ["indexes", "relations"],
      ["listings", "document"],
      ["users", "document", recipientId],
    ];
    queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
  }

  /** Also retries a failed entry: its id is unchanged, so the server stores it once. */
  async function sendEntry(entry, mediaStore) {
    updateEntry(entry.id, { status: "sending", progress: 0, reason: null });
    try {
      const uploadedUrl = entry.file && (entry.uploadedUrl ?? (await uploadFile(entry, mediaStore)));
      await runInOrder(() => sendMessage(session, buildCommandInput({ ...entry, uploadedUrl })));
      updateEntry(entry.id, { status: "sent" });
      queryClient.invalidateQueries({ queryKey: CONVERSATION_LIST_KEY });
    } catch (error) {
      updateEntry(entry.id, { status: "failed", reason: getErrorReason(error) });
      if (!isTransientError(error)) {
        invalidateAuthorization(entry.recipientId);
      }
    }
  }

  function addEntry(fields, mediaStore) {
    const entry = { ...fields, id: database.generateId(), sender_id: userId, created_at: Date.now() };
    store.setState(({ entries }) => ({ entries: [{ ...entry, status: "sending" }, ...entries] }));
    sendEntry(entry, mediaStore);
  }

  return store;
}
