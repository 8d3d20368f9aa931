import { useSavedAccountsStore } from "@core/auth/savedAccounts";
import { Avatar } from "@core/components/ui/Avatar";
import { render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { openURL } from "expo-linking";
import { buildUser, PHOTO_URL } from "../support/builders";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { renderScreen } from "../support/renderScreen";
import { pickLanguage } from "../support/settings";

// Reanimated reads the phone's setting once, when it is imported.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: () => true,
}));

function saveAccounts(handles) {
  useSavedAccountsStore.setState({
    accounts: handles.map((handle) => ({ user_id: handle, handle, display_name: handle })),
  });
}

test("a GIF avatar is static when the phone reduces motion", () => {
  render(<Avatar user={buildUser({ avatar_url: PHOTO_URL, avatar_is_gif: true })} />);

  expect(screen.UNSAFE_getByType(Image).props.autoplay).toBe(false);
});

test("choosing a home département sends only that field", async () => {
  const { runCommand } = await renderScreen("Settings");

  await pressButton("Home département");
  await pressControl("radio", "Ain");

  expect(runCommand).toHaveBeenCalledWith("updateProfile", { home_dept: "01" });
});

test("choosing a language translates the screen", async () => {
  await renderScreen("Settings");

  await pickLanguage("fr");

  expect(await screen.findByText("Réglages")).toBeOnTheScreen();
});

test("contact opens a mail to the configured address", async () => {
  await renderScreen("Settings");

  await pressButton("Contact us");

  expect(openURL).toHaveBeenCalledWith("mailto:contact@pleinsphares.example");
});

test("without a mail app, contact gives the address", async () => {
  openURL.mockRejectedValueOnce(new Error("no activity handles the mailto scheme"));
  await renderScreen("Settings");

  await pressButton("Contact us");

  expect(await screen.findByText("No mail app found. Write to contact@pleinsphares.example.")).toBeOnTheScreen();
});

test.each([
  ["Terms of use", /For any question, write to contact@pleinsphares.example/],
  ["Privacy policy", /crossings are deleted after 7 days/],
  ["Credits", "GeoNames"],
])("%s opens its page", async (label, expectedText) => {
  await renderScreen("Settings");

  await pressButton(label);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a new password must differ from the current one", async () => {
  await renderScreen("ChangePassword");
  await typeText("Current password", "pleins-phares");
  await typeText("New password", "pleins-phares");

  await pressButton("Save password");

  expect(await screen.findByText("Choose a password that differs from the current one.")).toBeOnTheScreen();
});

describe("the account switcher", () => {
  test("offers a fifth account", async () => {
    saveAccounts(["lea", "max", "tom", "zoe"]);

    await renderScreen("Accounts");

    expect(screen.getByRole("button", { name: "Add account" })).toBeOnTheScreen();
  });

  test("offers no sixth account", async () => {
    saveAccounts(["lea", "max", "tom", "zoe", "paul"]);

    await renderScreen("Accounts");

    expect(screen.getByText("5 accounts at most")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Add account|Create an account/ })).not.toBeOnTheScreen();
  });
});
