// The Android widgets, and the ongoing notification that replaces the Live Activity. iOS loads widgets.ios.js instead.
import { AndroidWidget } from "@core/widgets/layouts/AndroidWidget";
import { buildSnapshot } from "@core/widgets/snapshot";
import { buildWidgetProps } from "@core/widgets/timeline";
import { DEFAULT_LANGUAGE } from "@pleins-phares/functions/domain/languages";
import { ANDROID_WIDGET_NAMES, LIVE_ACTIVITY_NAME } from "@pleins-phares/functions/domain/widgets";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import pLimit from "p-limit";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";
import { getPermission } from "./push";

const SNAPSHOT_KEY = "widgetSnapshot";

const enqueueOperation = pLimit(1);
// Presenting unchanged props again would bring back a notification that the user has dismissed.
let presentedPropsJson = null;

async function renderStoredSnapshot({ width, height }) {
  const now = Date.now();
  const storedSnapshot = JSON.parse(await AsyncStorage.getItem(SNAPSHOT_KEY));
  const snapshot = storedSnapshot ?? buildSnapshot({ account: null, language: DEFAULT_LANGUAGE, now });
  return <AndroidWidget {...buildWidgetProps(snapshot, now)} width={width} height={height} />;
}

// Android runs this task without mounting the app, so it is registered when the bundle loads.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => renderWidget(await renderStoredSnapshot(widgetInfo)));

export async function publishSnapshot(snapshot) {
  await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  await Promise.all(
    Object.values(ANDROID_WIDGET_NAMES).map((widgetName) =>
      requestWidgetUpdate({ widgetName, renderWidget: renderStoredSnapshot }),
    ),
  );
}

function presentNotification({ gatheringId, title, summary }, userId) {
  return Notifications.scheduleNotificationAsync({
    identifier: LIVE_ACTIVITY_NAME,
    content: {
      title,
      body: summary,
      sticky: true,
      autoDismiss: false,
      data: { path: `gatherings/${gatheringId}`, recipientId: userId },
    },
    trigger: { channelId: LIVE_ACTIVITY_NAME },
  });
}

/** Shows the ongoing notification with `props`, or none when null. Resolves to its `{ id, gatheringId }`, or to null. */
export function syncLiveActivity(props, userId) {
  return enqueueOperation(async () => {
    if (!props || !(await getPermission()).granted) {
      await Notifications.dismissNotificationAsync(LIVE_ACTIVITY_NAME);
      presentedPropsJson = null;
      return null;
    }
    if (JSON.stringify(props) !== presentedPropsJson) {
      await presentNotification(props, userId);
      presentedPropsJson = JSON.stringify(props);
    }
    return { id: LIVE_ACTIVITY_NAME, gatheringId: props.gatheringId };
  });
}

// The server reaches the ongoing notification with the phone's FCM token, so there is no other token to report.
export function subscribeToStartToken() {
  return () => {};
}

export function subscribeToUpdateToken() {
  return () => {};
}
