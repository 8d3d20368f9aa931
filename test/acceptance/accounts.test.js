import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import { getInitialURL } from "expo-linking";
import { getItemAsync } from "expo-secure-store";
import { callAuthEmulator, requestJson } from "../../dev/emulators/restClient";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../../dev/settings";
import {
  createAccount,
  launchApp,
  publishGathering,
  quitApp,
  readDocument,
  saveAccountOnPhone,
} from "../support/acceptance";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { interceptRequests } from "../support/interceptRequests";
import { pickLanguage } from "../support/settings";

let lea;

async function submitSignIn(email, password) {
  await pressButton("Sign in");
  await typeText("E-mail", email);
  await typeText("Password", password);
  await pressButton("Sign in");
}

async function openSettings() {
  await pressButton("My profile");
  await pressButton("Settings");
}

async function submitPasswordChange(currentPassword) {
  await pressButton("Change password");
  await typeText("Current password", currentPassword);
  await typeText("New password", "feux-de-route");
  await pressButton("Save password");
}

function waitForStoredCache(userId, text) {
  return waitFor(async () => expect(await AsyncStorage.getItem(`account:${userId}:queries`)).toContain(text));
}

beforeEach(async () => {
  lea = await createAccount("lea");
});

describe("sign-in", () => {
  test("accepts an e-mail with spaces and capitals", async () => {
    await launchApp();

    await submitSignIn(" Lea@PleinsPhares.example ", lea.password);

    expect(await screen.findByText("Upcoming meets")).toBeOnTheScreen();
  });

  test("reports a wrong password", async () => {
    await launchApp();

    await submitSignIn(lea.email, "incorrect");

    expect(await screen.findByText("Wrong e-mail or password.")).toBeOnTheScreen();
  });

  test("shows a spinner, then times out after 15 s", async () => {
    await launchApp();
    interceptRequests(lea.email);
    const startedAt = Date.now();

    await submitSignIn(lea.email, lea.password);
    await screen.findByRole("button", { name: "Sign in", busy: true });
    await screen.findByText("The server is taking too long. Try again.");

    expect(Date.now() - startedAt).toBeGreaterThanOrEqual(15_000);
  });

  test("sends a password reset link", async () => {
    await launchApp();
    await pressButton("Sign in");
    await typeText("E-mail", lea.email);

    await pressButton("Forgot your password?");
    await pressButton("Send the link");
    await screen.findByText("Check your e-mail");

    const { oobCodes } = await requestJson(
      `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    );
    expect(oobCodes.at(-1)).toMatchObject({ email: lea.email, requestType: "PASSWORD_RESET" });
  });

  test("opens the shared link that started the app", async () => {
    await publishGathering(lea, "ride");
    getInitialURL.mockResolvedValueOnce("https://links.example/gatherings/ride?utm_source=chat");
    await launchApp();

    await submitSignIn(lea.email, lea.password);

    expect(await screen.findByText("Place Guichard")).toBeOnTheScreen();
  });
});

describe("saved accounts", () => {
  test("a revoked account is dropped with a message", async () => {
    await saveAccountOnPhone(lea);
    await callAuthEmulator(LOOPBACK_HOST, "update", { localId: lea.userId, disableUser: true }, { isAdmin: true });
    await launchApp();

    await pressButton("@lea");

    expect(await screen.findByText("This account was signed out. Sign in again with its password.")).toBeOnTheScreen();
    expect(screen.queryByText("@lea")).not.toBeOnTheScreen();
  });

  test("an account is kept when the switch fails offline", async () => {
    await saveAccountOnPhone(lea);
    onlineManager.setOnline(false);
    await launchApp();

    await pressButton("@lea");

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
    expect(screen.getByText("@lea")).toBeOnTheScreen();
  });

  test("signing out deletes the refresh token and the cache", async () => {
    await launchApp(lea);
    await waitForStoredCache(lea.userId, "users");

    await openSettings();
    await pressButton("Sign out");
    await screen.findByText("Sign out?");
    await pressButton("Sign out");
    await screen.findByText("Hit the road with us");

    expect(await getItemAsync(`refresh_token.${lea.userId}`)).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual(["savedAccounts"]);
  });
});

test("a friend request from another phone adds the badge at once", async () => {
  const max = await createAccount("max");
  await launchApp(lea);
  await waitForStoredCache(lea.userId, "incoming_request_ids");

  await max.runCommand("sendFriendRequest", { otherUserId: lea.userId });

  expect(await screen.findByHintText("1 friend request")).toBeOnTheScreen();
});

describe("settings", () => {
  beforeEach(async () => {
    await launchApp(lea);
    await openSettings();
  });

  test("a password change needs the current password", async () => {
    await submitPasswordChange("incorrect");

    expect(await screen.findByText("Wrong password.")).toBeOnTheScreen();
  });

  test("a changed password signs in", async () => {
    await submitPasswordChange(lea.password);
    await screen.findByText("Password changed");

    const credentials = { email: lea.email, password: "feux-de-route" };
    expect(await callAuthEmulator(LOOPBACK_HOST, "signInWithPassword", credentials)).toMatchObject({
      localId: lea.userId,
    });
  });

  test("the chosen language is stored for push notifications", async () => {
    await pickLanguage("fr");

    await waitFor(async () =>
      expect(await readDocument(`users/${lea.userId}/private/settings`)).toMatchObject({ language: "fr" }),
    );
  });
});

describe("after a restart without a connection", () => {
  beforeEach(async () => {
    const max = await createAccount("max");
    await publishGathering(lea, "ride");
    await launchApp(max);
    await screen.findByText("Balade du Beaujolais");
    await pressControl("tab", "Map");
    await waitForStoredCache(max.userId, "map_regions");
    await pressControl("tab", "Home");
    onlineManager.setOnline(false);
    await pressControl("checkbox", "Like, 0");
    await quitApp();
    await launchApp();
  });

  test("the session, the list and the map are restored", async () => {
    expect(await screen.findByText("Balade du Beaujolais")).toBeOnTheScreen();
    await pressControl("tab", "Map");
    expect(await screen.findByTestId("marker")).toHaveAccessibleName("Balade du Beaujolais");
  });

  test("a queued like is sent on reconnection", async () => {
    await screen.findByRole("checkbox", { name: "Like, 1" });

    onlineManager.setOnline(true);

    await waitFor(async () => expect(await readDocument("gatherings/ride")).toMatchObject({ like_count: 1 }));
  });
});
