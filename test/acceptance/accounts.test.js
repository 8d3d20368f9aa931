import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getInitialURL } from "expo-linking";
import { deleteItemAsync, getItemAsync } from "expo-secure-store";
import { callAuthEmulator, requestJson } from "../../dev/emulators/restClient";
import { FIREBASE_OPTIONS, LOOPBACK_HOST, PORTS, PROJECT_ID } from "../../dev/settings";
import {
  createAccount,
  launchApp,
  publishGathering,
  quitApp,
  readDocument,
  readStorageAsText,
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

function ignoreConsoleMessages() {
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(console, "warn").mockImplementation(() => {});
}

function revokeAccount({ userId }) {
  return callAuthEmulator(LOOPBACK_HOST, "update", { localId: userId, disableUser: true }, { isAdmin: true });
}

function waitForStoredCache(userId, text) {
  return waitFor(async () => expect(await AsyncStorage.getItem(`account:${userId}:queries`)).toContain(text));
}

async function storeMalformedProfile(userId, cacheOverrides) {
  const key = `account:${userId}:queries`;
  const json = (await AsyncStorage.getItem(key)).replaceAll('"display_name":"lea"', '"display_name":[{}]');
  await AsyncStorage.setItem(key, JSON.stringify({ ...JSON.parse(json), ...cacheOverrides }));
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

  describe("without a response", () => {
    beforeEach(async () => {
      await launchApp();
      await screen.findByRole("button", { name: "Sign in" });
      interceptRequests(lea.email);
      jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
      await submitSignIn(lea.email, lea.password);
    });

    afterEach(() => jest.useRealTimers());

    test("still shows its spinner after 14 s", async () => {
      await act(() => jest.advanceTimersByTimeAsync(14_000));

      expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy();
    });

    test("times out after 15 s", async () => {
      await act(() => jest.advanceTimersByTimeAsync(15_000));

      expect(screen.getByText("The server is taking too long. Try again.")).toBeOnTheScreen();
    });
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
    await revokeAccount(lea);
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

  test("a switch answered with an HTML page reports the server as unreachable", async () => {
    await saveAccountOnPhone(lea);
    await launchApp();
    await screen.findByText("@lea");
    const fetchSpy = jest.spyOn(globalThis, "fetch");
    fetchSpy.mockResolvedValueOnce(new Response("<html></html>", { status: 502 }));

    await pressButton("@lea");
    fetchSpy.mockRestore();

    expect(await screen.findByText("No connection to the server. Try again in a moment.")).toBeOnTheScreen();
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
    expect(await readStorageAsText()).not.toContain(lea.userId);
  });
});

describe("at start-up", () => {
  beforeEach(async () => {
    await launchApp(lea);
    await waitForStoredCache(lea.userId, "incoming_request_ids");
    await quitApp();
  });

  test("a revoked active account is removed with a message", async () => {
    await revokeAccount(lea);

    await launchApp();

    expect(await screen.findByText("This account was signed out. Sign in again with its password.")).toBeOnTheScreen();
    expect(await readStorageAsText()).not.toContain(lea.userId);
  });

  test("a session that Auth lost is restored from the saved refresh token", async () => {
    const authUserKey = `firebase_authUser_${FIREBASE_OPTIONS.apiKey}__DEFAULT_`;
    await deleteItemAsync(authUserKey);

    await launchApp();

    await waitFor(async () => expect(await getItemAsync(authUserKey)).toContain(lea.userId));
    expect(await screen.findByText("Upcoming meets")).toBeOnTheScreen();
  });

  test("stored values that are not JSON are discarded", async () => {
    ignoreConsoleMessages();
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiSet(keys.map((key) => [key, '{"state":']));

    await launchApp();

    expect(await screen.findByText("Upcoming meets")).toBeOnTheScreen();
  });

  test("a cache of another version is discarded", async () => {
    await storeMalformedProfile(lea.userId, { buster: "0" });

    await launchApp();

    expect(await screen.findByText("Upcoming meets")).toBeOnTheScreen();
  });

  test("a cache that crashes the app is discarded by Restart", async () => {
    ignoreConsoleMessages();
    await storeMalformedProfile(lea.userId);
    await launchApp();

    await pressButton("Restart");

    expect(await screen.findByText("Upcoming meets")).toBeOnTheScreen();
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

  test("a name changed from another phone shows at once", async () => {
    await lea.runCommand("updateProfile", { display_name: "Léa Desmo" });

    expect(await screen.findByText("Léa Desmo")).toBeOnTheScreen();
  });

  test("a password change needs the current password", async () => {
    await submitPasswordChange("incorrect");

    expect(await screen.findByText("Wrong password.")).toBeOnTheScreen();
  });

  test("a password change fails offline and keeps what was typed", async () => {
    onlineManager.setOnline(false);

    await submitPasswordChange(lea.password);

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
    expect(screen.getByLabelText("New password")).toHaveDisplayValue("feux-de-route");
  });

  test("a changed password signs in", async () => {
    await submitPasswordChange(lea.password);
    await screen.findByText("Password changed");

    const credentials = { email: lea.email, password: "feux-de-route" };
    expect(await callAuthEmulator(LOOPBACK_HOST, "signInWithPassword", credentials)).toMatchObject({
      localId: lea.userId,
    });
  });

  test("the saved refresh token is replaced after a password change", async () => {
    const tokenKey = `refresh_token.${lea.userId}`;
    await deleteItemAsync(tokenKey);

    await submitPasswordChange(lea.password);
    await screen.findByText("Password changed");

    expect(await getItemAsync(tokenKey)).toEqual(expect.any(String));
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

test("a profile that could not be created offline is created by the next press", async () => {
  const credentials = { email: "tom@pleinsphares.example", password: lea.password };
  const { localId: userId } = await callAuthEmulator(LOOPBACK_HOST, "signUp", credentials);
  await launchApp(credentials);
  await typeText("Display name", "Tom");
  await typeText("Handle", "tom.trail");
  await pressControl("checkbox", /^I am 15/);
  onlineManager.setOnline(false);
  await pressButton("Create my account");
  await screen.findByText("No connection");
  onlineManager.setOnline(true);

  await pressButton("Create my account");

  await screen.findByRole("button", { name: "Skip" });
  expect(await readDocument(`users/${userId}`)).toMatchObject({ handle: "tom.trail" });
});
