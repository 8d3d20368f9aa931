import { AppError } from "@core/lib/errors";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { Image } from "expo-image";
import * as ImagePicker from "expo-image-picker";
import { buildListing, buildUser, NOW } from "../support/builders";
import { pressButton, typeText } from "../support/interactions";
import { buildConversation, buildMessage, CONVERSATION_PATH } from "../support/messages";
import { listCommandInputs, MESSAGES_PATH, renderChat } from "../support/renderChat";
import { buildCommandError, setOnline } from "../support/renderScreen";

const RELATIONS_PATH = "users/camille/indexes/relations";
const UNREAD_PATH = "users/camille/indexes/messages";
const NOT_FRIENDS = { [RELATIONS_PATH]: { friend_ids: [], excluded_user_ids: [] } };
const BLOCKED = { [RELATIONS_PATH]: { friend_ids: [], excluded_user_ids: ["lea"] } };
const TWO_UNREAD = { [UNREAD_PATH]: { unread_counts: { lea: 2 } } };
const PINNED_SALE = { [CONVERSATION_PATH]: buildConversation({ listing_id: "sale" }), "listings/sale": buildListing() };
const TWO_PHOTOS = {
  [`${MESSAGES_PATH}/photo1`]: buildMessage({ kind: "photo", media_url: "private/photo1/full.webp" }),
  [`${MESSAGES_PATH}/photo2`]: buildMessage({ kind: "photo", media_url: "private/photo2/full.webp" }),
};

async function sendText(text) {
  await typeText("Your message", text);
  await pressButton("Send");
}

afterEach(() => focusManager.setFocused(undefined));

describe("sending", () => {
  test("shows the bubble before the server answers", async () => {
    await renderChat({ commands: { sendMessage: () => new Promise(() => {}) } });

    await sendText("Dimanche");

    expect(screen.getByText("Dimanche")).toBeOnTheScreen();
    expect(screen.getByText("Sending…")).toBeOnTheScreen();
  });

  test("offline, fails and is not sent on reconnection", async () => {
    const { runCommand } = await renderChat();
    setOnline(false);
    await sendText("Dimanche");

    setOnline(true);

    expect(await screen.findByText("Not sent · No connection")).toBeOnTheScreen();
    expect(listCommandInputs(runCommand, "sendMessage")).toEqual([]);
  });

  test("retries with the same message id", async () => {
    const sendMessage = jest.fn().mockRejectedValueOnce(new AppError("timeout", "no response"));
    const { runCommand } = await renderChat({ commands: { sendMessage } });
    await sendText("Dimanche");

    await pressButton("Retry");

    expect(listCommandInputs(runCommand, "sendMessage")).toMatchObject([
      { messageId: "generated-1" },
      { messageId: "generated-1" },
    ]);
  });

  test("shows one bubble when a message arrives despite a lost response", async () => {
    const sendMessage = jest.fn().mockRejectedValue(new AppError("timeout", "no response"));
    const { database } = await renderChat({ commands: { sendMessage } });
    await sendText("Dimanche");

    database.setDocument(`${MESSAGES_PATH}/generated-1`, buildMessage({ sender_id: "camille", text: "Dimanche" }));

    await screen.findByText("Sent");
    expect(screen.getAllByText("Dimanche")).toHaveLength(1);
  });

  test("stores an unconfirmed message as failed, for the next start", async () => {
    const { session } = await renderChat({ commands: { sendMessage: () => new Promise(() => {}) } });

    await sendText("Dimanche");

    expect(JSON.parse(await session.storage.getItem("outbox")).state.entries).toMatchObject([
      { text: "Dimanche", status: "failed" },
    ]);
  });

  test("uploads a photo as private media", async () => {
    const { runCommand } = await renderChat();

    await pressButton("Send a photo");
    await pressButton("Choose from library");

    await screen.findByText("Sent");
    expect(listCommandInputs(runCommand, "createUpload")).toMatchObject([{ kind: "chat_photo" }]);
  });

  test("sends a photo once after a failed upload", async () => {
    File.prototype.upload.mockResolvedValueOnce({ status: 500 });
    const { runCommand } = await renderChat();
    await pressButton("Send a photo");
    await pressButton("Choose from library");

    await pressButton("Retry");

    await screen.findByText("Sent");
    expect(listCommandInputs(runCommand, "sendMessage")).toHaveLength(1);
  });

  test.each([
    ["Take a photo", ImagePicker.requestCameraPermissionsAsync],
    ["Choose from library", ImagePicker.requestMediaLibraryPermissionsAsync],
  ])("%j links to Settings when denied", async (label, requestPermission) => {
    requestPermission.mockResolvedValue({ granted: false });
    await renderChat();

    await pressButton("Send a photo");
    await pressButton(label);

    expect(await screen.findByText("Open Settings")).toBeOnTheScreen();
  });
});

describe("reading", () => {
  test("marks the conversation as read", async () => {
    const { runCommand } = await renderChat({ documents: TWO_UNREAD });

    await waitFor(() => expect(runCommand).toHaveBeenCalledWith("markConversationRead", { otherUserId: "lea" }));
  });

  test("marks nothing while the app is in the background", async () => {
    const { database, runCommand } = await renderChat();
    act(() => focusManager.setFocused(false));

    database.setDocument(UNREAD_PATH, { unread_counts: { lea: 1 } });
    database.setDocument(`${MESSAGES_PATH}/second`, buildMessage({ text: "Tu es là" }));

    await screen.findByText("Tu es là");
    expect(listCommandInputs(runCommand, "markConversationRead")).toEqual([]);
  });

  test("shows when the other user has read a message", async () => {
    const { database } = await renderChat({
      documents: { [`${MESSAGES_PATH}/first`]: buildMessage({ sender_id: "camille" }) },
    });

    database.setDocument(CONVERSATION_PATH, { read_times: { lea: NOW.getTime() } });

    expect(await screen.findByText("Seen")).toBeOnTheScreen();
  });

  test("requests the older page at the end of the list", async () => {
    const entries = Array.from({ length: 20 }, (value, index) => [
      `${MESSAGES_PATH}/older${index}`,
      buildMessage({ text: `Message ${index}`, created_at: index }),
    ]);
    const { database } = await renderChat({ documents: Object.fromEntries(entries) });

    fireEvent(screen.getByText("Salut"), "endReached");

    await waitFor(() => expect(database.getPage.mock.lastCall).toMatchObject([{ cursor: { id: "older1" } }]));
  });

  test("shows Reconnecting until a failed listener has restarted", async () => {
    const { database } = await renderChat();
    const [, , onError] = database.subscribeToPage.mock.lastCall;

    act(() => onError(new Error("listener failed")));

    expect(screen.getByText("Reconnecting")).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText("Reconnecting")).not.toBeOnTheScreen());
  });

  test("signs the photos of a page in one call", async () => {
    const { runCommand } = await renderChat({ documents: TWO_PHOTOS });

    await waitFor(() =>
      expect(listCommandInputs(runCommand, "signMessageMedia")).toEqual([
        {
          otherUserId: "lea",
          messages: [
            { id: "photo2", media_url: expect.any(String) },
            { id: "photo1", media_url: expect.any(String) },
          ],
        },
      ]),
    );
  });

  test("shows a photo that cannot be signed from the image cache", async () => {
    jest.spyOn(Image, "getCachePathAsync").mockImplementationOnce(async (cacheKey) => `/cache/${cacheKey}`);

    await renderChat({
      documents: { [`${MESSAGES_PATH}/photo1`]: TWO_PHOTOS[`${MESSAGES_PATH}/photo1`] },
      commands: { signMessageMedia: () => Promise.reject(new AppError("offline", "no network connection")) },
    });

    await waitFor(() =>
      expect(screen.getByTestId("message-photo").props.source).toMatchObject([
        { uri: "file:///cache/private/photo1/medium.webp" },
      ]),
    );
  });

  test("stores the messages on the phone without their signed URLs", async () => {
    const { database } = await renderChat({ documents: TWO_PHOTOS });
    await screen.findAllByRole("button", { name: "Open the photo", disabled: false });

    database.setDocument(`${MESSAGES_PATH}/second`, buildMessage({ text: "Dimanche" }));
    await waitFor(async () => expect(await AsyncStorage.getItem("account:camille:queries")).toContain("Dimanche"));

    expect(await AsyncStorage.getItem("account:camille:queries")).not.toContain("signature");
  });

  test("shows the anonymised messages of a deleted account", async () => {
    await renderChat({
      documents: { "users/lea": null, [`${MESSAGES_PATH}/first`]: buildMessage({ sender_id: null }) },
    });

    expect(await screen.findByText("Deleted account")).toBeOnTheScreen();
  });

  test("has no menu for an account that is being deleted", async () => {
    await renderChat({ documents: { "users/lea": buildUser({ deleted_at: NOW.getTime() }) } });

    await screen.findByText("Deleted account");

    expect(screen.queryByRole("button", { name: "More options" })).not.toBeOnTheScreen();
  });
});

describe("who may write", () => {
  test("a buyer's first message names the pinned listing", async () => {
    const { runCommand } = await renderChat({
      listingId: "sale",
      documents: {
        ...NOT_FRIENDS,
        "listings/sale": buildListing(),
        [CONVERSATION_PATH]: null,
      },
      prepareDatabase: (database) => database.deleteDocument(`${MESSAGES_PATH}/first`),
      expectedText: "Ducati SuperSport S",
    });

    await pressButton("Hi! Is it still available?");

    expect(listCommandInputs(runCommand, "sendMessage")).toMatchObject([{ recipientId: "lea", listingId: "sale" }]);
  });

  test.each([
    [/^Messages are for friends/, NOT_FRIENDS],
    [/^You can no longer write/, BLOCKED],
    [/^This account no longer exists/, { "users/lea": null }],
    [/^This listing is closed/, { ...NOT_FRIENDS, ...PINNED_SALE, "listings/sale": buildListing({ status: "sold" }) }],
  ])("%s replaces the input", async (expectedText, documents) => {
    await renderChat({ documents, expectedText });

    expect(screen.queryByLabelText("Your message")).not.toBeOnTheScreen();
  });

  test("a refusal closes a chat whose listing was sold in the meantime", async () => {
    const { database } = await renderChat({
      documents: { ...NOT_FRIENDS, ...PINNED_SALE },
      commands: { sendMessage: () => Promise.reject(buildCommandError("conversation_closed")) },
      expectedText: "Ducati SuperSport S",
    });
    database.setDocument("listings/sale", { status: "sold" });

    await sendText("Dimanche");

    expect(await screen.findByText("Add friend")).toBeOnTheScreen();
  });
});
