import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Share } from "react-native";
import { buildGathering, buildUser, PHOTO_URL } from "../support/builders";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { buildCommandError, PREVIOUS_SCREEN_TEXT, renderScreen, setOnline } from "../support/renderScreen";

const RELATIONS_PATH = "users/camille/indexes/relations";
const GIF_ASSET = { uri: "file:///avatar.gif", type: "image", mimeType: "image/gif", width: 300, height: 300 };

function renderProfileOfLea(relations = {}, commands = {}) {
  const documents = {
    "users/lea": buildUser({
      handle: "lea.desmo",
      display_name: "Léa",
      home_dept: "69",
      certified: true,
      friend_count: 312,
    }),
    "gatherings/ride": buildGathering(),
    [RELATIONS_PATH]: relations,
  };
  return renderScreen("Profile", { params: { userId: "lea" }, documents, commands });
}

async function pickGifAvatar() {
  launchImageLibraryAsync.mockResolvedValue({ assets: [GIF_ASSET] });
  await pressButton("Profile photo");
  await pressButton("Choose from library");
}

describe("another user's profile", () => {
  test("identifies the user", async () => {
    await renderProfileOfLea();

    expect(await screen.findByText("@lea.desmo")).toBeOnTheScreen();
    expect(screen.getByText("Rhône")).toBeOnTheScreen();
    expect(screen.getByText("312")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Léa, Certified profile" })).toBeOnTheScreen();
  });

  test("lists the gatherings that the user organises", async () => {
    await renderProfileOfLea();

    await pressControl("tab", "Meets");

    expect(await screen.findByText("Balade du Beaujolais")).toBeOnTheScreen();
  });

  test("is shared as a link", async () => {
    await renderProfileOfLea();

    await pressButton("Share link");

    expect(Share.share).toHaveBeenCalledWith({
      message: "Léa (@lea.desmo) on Pleins Phares\nhttps://links.example/users/lea",
    });
  });

  test("shows a sent request as pending", async () => {
    await renderProfileOfLea(
      {},
      {
        sendFriendRequest: ({ otherUserId }, database) =>
          database.setDocument(RELATIONS_PATH, { outgoing_request_ids: [otherUserId] }),
      },
    );

    await pressButton("Add friend");

    expect(await screen.findByRole("button", { name: "Pending" })).toBeOnTheScreen();
  });

  test("is replaced by a notice once the user is blocked", async () => {
    await renderProfileOfLea(
      {},
      {
        blockUser: ({ otherUserId }, database) =>
          database.setDocument(RELATIONS_PATH, { blocked_user_ids: [otherUserId] }),
      },
    );

    await pressButton("More options");
    await pressButton("Block @lea.desmo");
    await pressButton("Block");

    expect(await screen.findByText("You blocked Léa")).toBeOnTheScreen();
  });

  test("is not available when the user blocked the viewer", async () => {
    await renderProfileOfLea({ excluded_user_ids: ["lea"] });

    expect(await screen.findByText("This profile is not available")).toBeOnTheScreen();
  });
});

describe("editing", () => {
  test("a new name shows on the profile", async () => {
    const commands = { updateProfile: (changes, database) => database.setDocument("users/camille", changes) };
    await renderScreen("Profile", { params: { userId: "camille" }, commands });
    await pressButton("Edit");

    await typeText("Display name", "Camille Flat");
    await pressButton("Save changes");

    expect(await screen.findByRole("heading", { name: "Camille Flat" })).toBeOnTheScreen();
  });

  test("sends only the changed fields", async () => {
    const { runCommand } = await renderScreen("EditProfile");
    await typeText("Bio", "Flat-six");

    await pressButton("Save changes");

    await waitFor(() => expect(runCommand).toHaveBeenCalledWith("updateProfile", { bio: "Flat-six" }));
  });

  test.each([
    ["Bio", ["users", "document", "lea"], false],
    ["Bio", ["stories", "summaries", "own"], false],
    ["Display name", ["stories", "summaries", "own"], true],
  ])("a change of %s leaves the query %j with isInvalidated %s", async (label, queryKey, expectedIsInvalidated) => {
    const { session } = await renderScreen("EditProfile");
    session.queryClient.setQueryData(queryKey, null);
    await typeText(label, "Flat-six");

    await pressButton("Save changes");
    await screen.findByText(PREVIOUS_SCREEN_TEXT);

    expect(session.queryClient.getQueryState(queryKey).isInvalidated).toBe(expectedIsInvalidated);
  });

  test("a GIF becomes the avatar without being converted", async () => {
    const { runCommand } = await renderScreen("EditProfile");
    await pickGifAvatar();
    await waitFor(() => expect(File.prototype.upload).toHaveBeenCalled());

    await pressButton("Save changes");
    await screen.findByText(PREVIOUS_SCREEN_TEXT);

    expect(runCommand).toHaveBeenCalledWith("createUpload", expect.objectContaining({ contentType: "image/gif" }));
    expect(runCommand).toHaveBeenCalledWith("updateProfile", expect.objectContaining({ avatar_url: PHOTO_URL }));
  });

  test("the picker neither crops nor compresses", async () => {
    await renderScreen("EditProfile");

    await pickGifAvatar();

    await waitFor(() =>
      expect(launchImageLibraryAsync).toHaveBeenCalledWith(
        expect.objectContaining({ allowsEditing: false, quality: 1 }),
      ),
    );
  });

  test("a refused GIF shows the cause", async () => {
    await renderScreen("EditProfile", {
      commands: { finalizeUpload: () => Promise.reject(buildCommandError("gif_too_long")) },
    });

    await pickGifAvatar();

    expect(await screen.findByText("This GIF is longer than 5 seconds.")).toBeOnTheScreen();
  });

  test("a failed avatar upload is retried from its row", async () => {
    const finalizeUpload = jest.fn(() => ({ url: PHOTO_URL })).mockRejectedValueOnce(buildCommandError("timeout"));
    await renderScreen("EditProfile", { commands: { finalizeUpload } });
    await pickGifAvatar();

    await pressButton("Retry");

    await waitFor(() => expect(finalizeUpload).toHaveBeenCalledTimes(2));
  });

  test("offline, saving keeps the draft", async () => {
    await renderScreen("EditProfile");
    await typeText("Bio", "Flat-six");
    setOnline(false);

    await pressButton("Save changes");

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
    expect(screen.getByLabelText("Bio")).toHaveDisplayValue("Flat-six");
  });
});

describe("the avatar on Home", () => {
  test("opens the account switcher on a long press", async () => {
    await renderScreen("Tabs");

    fireEvent(await screen.findByRole("button", { name: "My profile" }), "longPress");

    expect(await screen.findByRole("button", { name: "Create an account" })).toBeOnTheScreen();
  });

  test("counts the incoming requests, except that of a deleted account", async () => {
    const documents = { "users/lea": buildUser(), [RELATIONS_PATH]: { incoming_request_ids: ["lea", "deleted"] } };

    await renderScreen("Tabs", { documents });

    expect(await screen.findByHintText("1 friend request")).toBeOnTheScreen();
    expect(screen.getByText("1", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
