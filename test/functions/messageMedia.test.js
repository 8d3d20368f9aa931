import { parseMediaUrl } from "../../functions/domain/media";
import { buildMessageInput, CONVERSATION_PATH, FRIENDSHIP_DOCUMENTS, WAVEFORM } from "../support/messages";
import { createVoiceNote } from "../support/recordings";
import { createUsers, readDocument, runCommand, uploadMedia, writeDocuments } from "../support/server";

const MESSAGE_PATH = `${CONVERSATION_PATH}/messages/first`;

function sendToLea(message) {
  return runCommand("camille", "sendMessage", buildMessageInput("lea", { message }));
}

function signMessagesAs(userId, messages) {
  return runCommand(userId, "signMessageMedia", { otherUserId: "camille", messages });
}

beforeEach(async () => {
  await createUsers("camille", "lea", "max");
  await writeDocuments(FRIENDSHIP_DOCUMENTS);
});

describe("a sent photo", () => {
  let mediaUrl;

  function signFirstMessageAs(userId) {
    return signMessagesAs(userId, [{ id: "first", media_url: mediaUrl }]);
  }

  beforeEach(async () => {
    mediaUrl = (await uploadMedia("camille", "chat_photo")).url;
    await sendToLea({ kind: "photo", media_url: mediaUrl });
  });

  test("is stored as a private key with its dimensions", async () => {
    expect(await readDocument(MESSAGE_PATH)).toMatchObject({
      media_url: expect.stringMatching(/^private\//),
      width: 64,
      height: 48,
    });
  });

  test("is referenced by its message, so that maintenance keeps it", async () => {
    expect((await readDocument(`media/${parseMediaUrl(mediaUrl).mediaId}`)).reference_paths).toEqual([MESSAGE_PATH]);
  });

  test.each(["url", "previewUrl"])("is served at the %s signed for the recipient", async (field) => {
    const [media] = await signFirstMessageAs("lea");

    expect((await fetch(media[field])).status).toBe(200);
  });

  test("is not served without the signature", async () => {
    const [{ url }] = await signFirstMessageAs("lea");

    expect((await fetch(url.split("?")[0])).status).toBe(403);
  });

  test("is not signed for a third user", async () => {
    expect(await signFirstMessageAs("max")).toEqual([]);
  });

  test("does not authorize another media_url under its message id", async () => {
    const { url: otherUrl } = await uploadMedia("max", "chat_photo");

    const signedMessages = await signMessagesAs("lea", [
      { id: "first", media_url: otherUrl },
      { id: "first", media_url: mediaUrl },
    ]);

    expect(signedMessages).toMatchObject([{ url: expect.stringContaining(mediaUrl) }]);
  });

  test("is not signed once its message is hidden", async () => {
    await writeDocuments({ [MESSAGE_PATH]: { is_hidden: true } });

    expect(await signFirstMessageAs("lea")).toEqual([]);
  });
});

test.each([
  ["another user's upload", "max", "chat_photo"],
  ["a public upload", "camille", "cover"],
])("refuses %s as a photo", async (description, ownerId, kind) => {
  const { url } = await uploadMedia(ownerId, kind);

  await expect(sendToLea({ kind: "photo", media_url: url })).rejects.toMatchObject({ reason: "media_not_found" });
});

test("sends a voice note of 60 seconds with its measured duration", async () => {
  const { url } = await uploadMedia("camille", "voice_note", await createVoiceNote({ durationMs: 60_000 }));

  await sendToLea({ kind: "voice", media_url: url, waveform: WAVEFORM });

  expect((await readDocument(MESSAGE_PATH)).duration_ms).toBe(60_000);
});

test("refuses a voice note of 61 seconds", async () => {
  const file = await createVoiceNote({ durationMs: 61_000 });

  await expect(uploadMedia("camille", "voice_note", file)).rejects.toMatchObject({ reason: "voice_note_too_long" });
});
