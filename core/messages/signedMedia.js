import { splitIntoChunks } from "@core/lib/batchReads";
import { useSession } from "@core/lib/session";
import { useSignedUrls } from "@core/media/useSignedUrls";
import { MAX_SIGNED_MESSAGE_COUNT } from "@pleins-phares/functions/domain/messages";

async function signMessages(session, otherUserId, messages) {
  const inputs = messages.map(({ id, media_url }) => ({ id, media_url }));
  const batches = await Promise.all(
    splitIntoChunks(inputs, MAX_SIGNED_MESSAGE_COUNT).map((batch) =>
      session.runCommand("signMessageMedia", { otherUserId, messages: batch }),
    ),
  );
  return Object.fromEntries(batches.flat().map(({ messageId, ...urls }) => [messageId, urls]));
}

/** Signs the media of `messages` with `otherUserId`. The query's `data` is `{ [messageId]: { url, previewUrl } }`. */
export function useSignedMessageUrls(otherUserId, messages) {
  const session = useSession();
  return useSignedUrls(
    messages.filter((message) => message.media_url),
    (unsignedMessages) => signMessages(session, otherUserId, unsignedMessages),
  );
}
