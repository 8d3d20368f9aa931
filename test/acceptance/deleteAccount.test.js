import { onlineManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { createAccount, launchApp, readDocument, readStorageAsText, saveAccountOnPhone } from "../support/acceptance";
import { openLink, pressButton, typeText } from "../support/interactions";

let lea;

async function submitDeletion(password) {
  await screen.findByRole("button", { name: "My profile" });
  await openLink("pleinsphares://settings");
  await pressButton("Delete account");
  await typeText("Password", password);
  await pressButton("Delete my account");
  await pressButton("Delete permanently");
}

function waitUntilPurged() {
  return waitFor(async () =>
    expect(await readDocument(`account_deletions/${lea.userId}`)).toMatchObject({ is_purged: true }),
  );
}

beforeEach(async () => {
  lea = await createAccount("lea");
});

test("a wrong password deletes nothing", async () => {
  await launchApp(lea);

  await submitDeletion("feux-de-route");

  expect(await screen.findByText("Wrong password.")).toBeOnTheScreen();
  expect(await readDocument(`users/${lea.userId}`)).toMatchObject({ deleted_at: null });
});

test("a deletion fails offline and deletes nothing", async () => {
  await launchApp(lea);
  await screen.findByRole("button", { name: "My profile" });
  onlineManager.setOnline(false);

  await submitDeletion(lea.password);

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  expect(await readDocument(`users/${lea.userId}`)).toMatchObject({ deleted_at: null });
});

test("an account opened from the switcher is purged and leaves nothing on the phone", async () => {
  await saveAccountOnPhone(lea);
  await launchApp();
  await pressButton(/^lea/);

  await submitDeletion(lea.password);

  await screen.findByText("Your account was deleted. Safe travels!");
  await waitUntilPurged();
  expect(await readStorageAsText()).not.toContain(lea.userId);
  expect(await getItemAsync(`refresh_token.${lea.userId}`)).toBeNull();
});

test("a deletion from another phone signs this one out", async () => {
  await launchApp(lea);
  await screen.findByRole("button", { name: "My profile" });

  await lea.runCommand("deleteAccount");

  await screen.findByText("Your account was deleted. Safe travels!");
  await waitUntilPurged();
  expect(await getItemAsync(`refresh_token.${lea.userId}`)).toBeNull();
});
