import { onlineManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import { unregisterForNotificationsAsync } from "expo-notifications";
import { createAccount, launchApp, quitApp, readCollection, saveAccountOnPhone } from "../support/acceptance";
import { openLink, pressButton } from "../support/interactions";
import { receivePush, setLaunchPush, setPushPermission, tapPush } from "../support/notifications";

const EMPTY_INBOX_TEXT = "Nothing new yet";

let lea;
let max;

function buildInboxPush(recipient) {
  return { type: "report_resolved", path: "notifications", recipientId: recipient.userId };
}

function waitForTokenOwner(account) {
  return waitFor(async () => expect(await readCollection("push_tokens")).toMatchObject([{ user_id: account.userId }]));
}

async function sendMessageToLea() {
  await lea.runCommand("sendFriendRequest", { otherUserId: max.userId });
  await max.runCommand("acceptFriendRequest", { otherUserId: lea.userId });
  const message = { kind: "text", text: "See you on Sunday" };
  await max.runCommand("sendMessage", { messageId: "first", recipientId: lea.userId, message });
}

async function openSignOutConfirmation() {
  await openLink(`pleinsphares://users/${lea.userId}`);
  await pressButton("Settings");
  await pressButton("Sign out");
  await screen.findByText("Sign out?");
}

beforeEach(async () => {
  [lea, max] = await Promise.all([createAccount("lea"), createAccount("max")]);
  setPushPermission("granted");
  await launchApp(lea);
  await waitForTokenOwner(lea);
});

test("the push that launched the app opens its screen", async () => {
  await quitApp();
  setLaunchPush(buildInboxPush(lea));

  await launchApp();

  expect(await screen.findByText(EMPTY_INBOX_TEXT)).toBeOnTheScreen();
});

test("a push for another saved account opens as that account, which takes over the token", async () => {
  await saveAccountOnPhone(max);

  await tapPush(buildInboxPush(max));
  await pressButton("Switch to @max");

  expect(await screen.findByText(EMPTY_INBOX_TEXT)).toBeOnTheScreen();
  await waitForTokenOwner(max);
});

test("a push for an account that is not on the phone is explained", async () => {
  await tapPush(buildInboxPush(max));

  expect(await screen.findByText(/no longer on this phone/)).toBeOnTheScreen();
});

test("an open chat suppresses only its own banners", async () => {
  const messagePush = { type: "message", path: `chats/${max.userId}`, recipientId: lea.userId };
  await sendMessageToLea();

  await tapPush(messagePush);
  await screen.findByText("See you on Sunday");

  expect(await receivePush(messagePush)).toMatchObject({ shouldShowBanner: false });
  expect(await receivePush({ ...messagePush, path: "chats/tom" })).toMatchObject({ shouldShowBanner: true });
});

test("a message sent after sign-out reaches no token", async () => {
  await openSignOutConfirmation();
  await pressButton("Sign out");
  await screen.findByText("Hit the road with us");

  await sendMessageToLea();

  const pushes = await readCollection("recorded_pushes");
  expect(pushes.find(({ payload }) => payload.data.type === "message").tokens).toEqual([]);
});

test("an offline sign-out revokes the token on the phone, and again on reconnection", async () => {
  unregisterForNotificationsAsync.mockRejectedValueOnce(new Error("SERVICE_NOT_AVAILABLE"));
  await openSignOutConfirmation();
  onlineManager.setOnline(false);
  await pressButton("Sign out");
  await screen.findByText("Hit the road with us");

  onlineManager.setOnline(true);

  await waitFor(() => expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(2));
});
