import { openLinkUrl } from "@core/lib/links";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, ActionSheetIOS, BackHandler, Platform, ScrollView, TextInput, View } from "react-native";
import { buildUser } from "../support/builders";
import { pressButton, typeText } from "../support/interactions";
import { PREVIOUS_SCREEN_TEXT, renderScreen } from "../support/renderScreen";

describe("a link", () => {
  const documents = { "users/lea": buildUser({ handle: "lea.desmo" }) };

  test.each(["pleinsphares://users/lea", "https://links.example/users/lea/?utm_source=chat#top"])(
    "%s opens its screen",
    async (url) => {
      await renderScreen("Credits", { documents });

      await act(async () => openLinkUrl(url));

      expect(await screen.findByText("@lea.desmo")).toBeOnTheScreen();
    },
  );

  test.each([
    "exp+pleins-phares://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081",
    "https://links.example/users/",
    "https://links.example/users/%E0",
    "pleinsphares://chats/lea%2Fprivate",
    "pleinsphares://Profile",
  ])("%s is ignored", async (url) => {
    await renderScreen("Credits", { documents });

    await act(async () => openLinkUrl(url));

    expect(screen.getByText("GeoNames")).toBeOnTheScreen();
  });
});

describe("a form", () => {
  beforeEach(() => View.prototype.measureLayout.mockImplementation((container, onLayout) => onLayout(0, 500)));

  test("scrolls to its invalid text field", async () => {
    await renderScreen("DeleteAccount");

    await pressButton("Delete my account");

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 468, animated: false }));
  });

  test("focuses the next field without scrolling", async () => {
    await renderScreen("ChangePassword");

    fireEvent(screen.getByLabelText("Current password"), "submitEditing");

    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  test("closes after a save although the refetch never ends", async () => {
    const { database } = await renderScreen("EditProfile");
    await typeText("Bio", "Flat-six");
    database.getDocument.mockReturnValue(new Promise(() => {}));

    await pressButton("Save changes");

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT, {}, { timeout: 10_000 })).toBeOnTheScreen();
  });
});

describe("the confirmation before discarding a draft", () => {
  async function closeEditedForm() {
    await renderScreen("EditProfile");
    await typeText("Bio", "Flat-six");
    await pressButton("Close");
  }

  test("is cancelled by Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await closeEditedForm();
    await screen.findByText("Discard");
    const [, onBackPress] = addEventListener.mock.lastCall;

    // The sheet does not handle the button until its opening animation has ended.
    await waitFor(() => expect(onBackPress()).toBe(true));

    expect(await screen.findByLabelText("Bio")).toHaveDisplayValue("Flat-six");
  });

  test("uses the system's sheet under VoiceOver", async () => {
    const showSystemSheet = jest.spyOn(ActionSheetIOS, "showActionSheetWithOptions");
    showSystemSheet.mockImplementation(({ options }, onSelect) => onSelect(options.indexOf("Discard")));
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    const platformOverride = jest.replaceProperty(Platform, "OS", "ios");

    await closeEditedForm();
    platformOverride.restore();

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  });
});
