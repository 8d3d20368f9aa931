// The part of expo-widgets that the app uses, over an in-memory WidgetKit and ActivityKit.
const START_TOKEN = "activity-start-token";

export const widgetKit = { layoutsByName: {} };

export function resetWidgetKit() {
  Object.assign(widgetKit, { timeline: [], activities: [], startCount: 0, areActivitiesEnabled: true });
}

/** Starts an activity, as the app or a push does. */
export function startActivity(props, url, staleDate) {
  if (!widgetKit.areActivitiesEnabled) {
    throw Object.assign(new Error("Live Activities are disabled"), { code: "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED" });
  }
  const id = `activity-${++widgetKit.startCount}`;
  const activity = {
    id,
    props,
    staleDate,
    getId: () => id,
    getPushToken: async () => `${id}-update-token`,
    addPushTokenListener: () => ({ remove() {} }),
    async update(nextProps, nextStaleDate) {
      Object.assign(activity, { props: nextProps, staleDate: nextStaleDate });
    },
    async end() {
      widgetKit.activities = widgetKit.activities.filter((other) => other !== activity);
    },
  };
  widgetKit.activities = [...widgetKit.activities, activity];
  return activity;
}

export function createWidget(name, layout) {
  widgetKit.layoutsByName[name] = layout;
  return { updateTimeline: (timeline) => Object.assign(widgetKit, { timeline }) };
}

export function createLiveActivity(name, layout) {
  widgetKit.layoutsByName[name] = layout;
  return { start: startActivity, getInstances: () => widgetKit.activities };
}

export function addPushToStartTokenListener(listener) {
  listener({ activityPushToStartToken: START_TOKEN });
  return { remove() {} };
}
