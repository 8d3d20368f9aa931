// The iOS Live Activity. Only widgets.ios.js imports this module.
import { IosLiveActivity } from "@core/widgets/layouts/IosLiveActivity";
import { getStaleAt, LIVE_ACTIVITY_RENEWAL_AGE_MS } from "@pleins-phares/functions/domain/liveActivities";
import { LIVE_ACTIVITY_NAME } from "@pleins-phares/functions/domain/widgets";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { addPushToStartTokenListener, createLiveActivity } from "expo-widgets";
import pLimit from "p-limit";
import { AppState } from "react-native";

// Holds `{ id, gatheringId, startedAt }`: expo-widgets exposes neither the content of an activity nor its age.
const RECORD_KEY = "liveActivity";

const factory = createLiveActivity(LIVE_ACTIVITY_NAME, IosLiveActivity);
const enqueueOperation = pLimit(1);

function endInstances(instances) {
  return Promise.all(instances.map((instance) => instance.end("immediate")));
}

function startActivity(props) {
  try {
    const instance = factory.start(props, undefined, new Date(getStaleAt(props)));
    return { id: instance.getId(), gatheringId: props.gatheringId, startedAt: Date.now() };
  } catch (error) {
    // The user has turned Live Activities off in Settings.
    if (error.code === "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED") {
      return null;
    }
    throw error;
  }
}

/** Resolves to the record of the activity that shows `props`, or to null. */
async function applyProps(props, previousRecord) {
  const instances = factory.getInstances();
  if (!props) {
    await endInstances(instances);
    return null;
  }

  // An instance other than the recorded one was started by a push, and replaces it.
  const instance = instances.find((candidate) => candidate.getId() !== previousRecord?.id) ?? instances[0];
  const isStartedByPush = instance && instance.getId() !== previousRecord?.id;
  const record = isStartedByPush ? { id: instance.getId(), startedAt: Date.now() } : previousRecord;
  const isExpiring = record !== null && Date.now() - record.startedAt >= LIVE_ACTIVITY_RENEWAL_AGE_MS;
  const isDismissed = !instance && record?.gatheringId === props.gatheringId;
  const isStartNeeded = isExpiring || (!instance && !isDismissed);

  // iOS lets an app start an activity only in the foreground.
  if (isStartNeeded && AppState.currentState === "active") {
    await endInstances(instances);
    return startActivity(props);
  }
  if (!instance) {
    return isDismissed ? record : null;
  }
  await endInstances(instances.filter((other) => other !== instance));
  await instance.update(props, new Date(getStaleAt(props)));
  return { ...record, gatheringId: props.gatheringId };
}

/** Shows one activity with `props`, or none when null. Resolves to its `{ id, gatheringId }`, or to null. */
export function syncLiveActivity(props) {
  return enqueueOperation(async () => {
    const record = await applyProps(props, JSON.parse(await AsyncStorage.getItem(RECORD_KEY)));
    await (record ? AsyncStorage.setItem(RECORD_KEY, JSON.stringify(record)) : AsyncStorage.removeItem(RECORD_KEY));
    return record && { id: record.id, gatheringId: record.gatheringId };
  });
}

/** Reports the token with which the server starts an activity, from iOS 17.2. Returns the function that unsubscribes. */
export function subscribeToStartToken(onToken) {
  const subscription = addPushToStartTokenListener((event) => onToken(event.activityPushToStartToken));
  return () => subscription.remove();
}

/** Reports the token with which the server updates and ends `activityId`. Returns the function that unsubscribes. */
export function subscribeToUpdateToken(activityId, onToken) {
  const instance = factory.getInstances().find((candidate) => candidate.getId() === activityId);
  const subscription = instance?.addPushTokenListener((event) => onToken(event.pushToken));
  instance?.getPushToken().then((token) => token && onToken(token), console.error);
  return () => subscription?.remove();
}
