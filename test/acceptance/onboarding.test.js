import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { callAuthEmulator } from "../../dev/emulators/restClient";
import { LOOPBACK_HOST } from "../../dev/settings";
import { getTestEmail, TEST_PASSWORD } from "../../dev/testLogins";
import { launchApp, quitApp } from "../support/acceptance";
import { pressButton, pressControl, typeText } from "../support/interactions";

let userId;

async function restartApp() {
  // The query cache, which holds the new profile, is stored at most once a second.
  await waitFor(async () => expect(await AsyncStorage.getItem(`account:${userId}:queries`)).toContain("Léa"));
  await quitApp();
  await launchApp();
}

beforeEach(async () => {
  const credentials = { email: getTestEmail("lea"), password: TEST_PASSWORD };
  userId = (await callAuthEmulator(LOOPBACK_HOST, "signUp", credentials)).localId;
  await launchApp(credentials);
  await typeText("Display name", "Léa");
  await typeText("Handle", "lea");
  await pressControl("checkbox", /15/);
  await pressButton("Create my account");
  await pressButton("Skip");
  await pressButton("Skip");
});

test("onboarding resumes at its step after a restart, with the earlier steps behind it", async () => {
  await restartApp();

  expect(await screen.findByRole("progressbar", { name: "Step 3 of 4" })).toBeOnTheScreen();
  await pressButton("Back");
  expect(await screen.findByRole("progressbar", { name: "Step 2 of 4" })).toBeOnTheScreen();
});

test("finished onboarding does not return after a restart", async () => {
  await pressButton("Skip");
  await pressButton("Skip");

  await restartApp();

  expect(await screen.findByText("Upcoming meets")).toBeOnTheScreen();
});
