import * as Notifications from "expo-notifications";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { Platform } from "react-native";

const TOKEN_TIMEOUT_MS = 15_000;

// A token requested while a revocation is in progress would be the revoked one.
const enqueueTokenOperation = pLimit(1);

function runTokenOperation(operation) {
  return enqueueTokenOperation(() => pTimeout(operation(), { milliseconds: TOKEN_TIMEOUT_MS }));
}

// Android 13 reports "denied" before the first request; only `canAskAgain` tells the two apart.
function parsePermission({ status, canAskAgain }) {
  const granted = status === "granted";
  return { granted, status: !granted && canAskAgain ? "undetermined" : status };
}

function parseToken({ data, type }) {
  return { token: data, platform: type };
}

function getPushData(notification) {
  return notification.request.content.data ?? {};
}

export async function getPermission() {
  return parsePermission(await Notifications.getPermissionsAsync());
}

export async function requestPermission() {
  return parsePermission(await Notifications.requestPermissionsAsync());
}

/** Resolves to `{ token, platform }`: an APNs token on iOS, an FCM token on Android. */
export async function getToken() {
  return parseToken(await runTokenOperation(Notifications.getDevicePushTokenAsync));
}

/** Makes the operating system stop delivering pushes until the next getToken. Resolves to whether it succeeded. */
export async function revokeToken() {
  try {
    await runTokenOperation(Notifications.unregisterForNotificationsAsync);
    return true;
  } catch {
    // Android rejects when offline, and in a build without google-services.json.
    return false;
  }
}

/** Returns the function that unsubscribes, as do subscribeToTaps and filterForegroundPushes. */
export function subscribeToToken(onToken) {
  const subscription = Notifications.addPushTokenListener((deviceToken) => onToken(parseToken(deviceToken)));
  return () => subscription.remove();
}

/** Calls `onTap(data)` for each tapped notification, starting with the one that launched the app. */
export function subscribeToTaps(onTap) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    onTap(getPushData(response.notification));
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** While the app is in the foreground, presents only the pushes for which `shouldPresent(data)` is true. */
export function filterForegroundPushes(shouldPresent) {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isPresented = shouldPresent(getPushData(notification));
      return {
        shouldShowBanner: isPresented,
        shouldShowList: isPresented,
        shouldPlaySound: isPresented,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

/** Creates or renames Android's notification channels, each `{ id, name, isSilent }`. */
export async function setChannels(channels) {
  if (Platform.OS === "android") {
    const { HIGH, LOW } = Notifications.AndroidImportance;
    await Promise.all(
      channels.map(({ id, name, isSilent }) =>
        Notifications.setNotificationChannelAsync(id, { name, importance: isSilent ? LOW : HIGH }),
      ),
    );
  }
}

export function dismissNotifications() {
  return Notifications.dismissAllNotificationsAsync();
}
