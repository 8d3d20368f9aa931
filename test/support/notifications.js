// Plays the operating system's part in push notifications, over the mock of expo-notifications.
import { act } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";

function buildNativeNotification(data) {
  return { request: { content: { data } } };
}

/** `status` is "granted" or "denied". */
export function setPushPermission(status) {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: false });
}

/** Makes a tap on the push with `data` the cause of the next launch. */
export function setLaunchPush(data) {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: buildNativeNotification(data) });
}

export function tapPush(data) {
  const [onResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return act(async () => onResponse({ notification: buildNativeNotification(data) }));
}

/** Delivers a push to the app in the foreground, and resolves to the presentation that the app requests. */
export function receivePush(data) {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  return handler.handleNotification(buildNativeNotification(data));
}
