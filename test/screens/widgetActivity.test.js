// The device adapter's Live Activity on iOS, and its ongoing notification on Android.
import * as widgets from "@core/device/widgets";
import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import { buildLiveActivityProps } from "../../functions/domain/liveActivities";
import { startActivity, widgetKit } from "../fakes/fakeExpoWidgets";
import { buildGathering } from "../support/builders";
import { setPushPermission } from "../support/notifications";
import { describePlatform } from "../support/widgets";

const HOUR_BEFORE_START = Date.parse("2027-04-11T06:00Z");
const PROPS = buildLiveActivityProps(buildGathering({ id: "ride" }), { language: "en", now: HOUR_BEFORE_START });

beforeEach(() => {
  Date.now = () => HOUR_BEFORE_START;
  AppState.currentState = "active";
  setPushPermission("granted");
});

afterEach(() => widgets.syncLiveActivity(null));

describePlatform("ios", () => {
  test("the activity becomes stale when the gathering starts", async () => {
    await widgets.syncLiveActivity(PROPS);

    expect(widgetKit.activities).toMatchObject([{ staleDate: new Date("2027-04-11T07:00Z") }]);
  });

  test.each([
    ["2027-04-11T13:29Z", "activity-1"],
    ["2027-04-11T13:30Z", "activity-2"],
  ])("an activity is renewed after 7.5 hours: at %s it is %s", async (now, expectedId) => {
    await widgets.syncLiveActivity(PROPS);
    Date.now = () => Date.parse(now);

    await widgets.syncLiveActivity(PROPS);

    expect(widgetKit.activities).toMatchObject([{ id: expectedId }]);
  });

  test("an activity started by a push replaces the app's own", async () => {
    await widgets.syncLiveActivity(PROPS);
    startActivity(PROPS);

    await widgets.syncLiveActivity(PROPS);

    expect(widgetKit.activities).toMatchObject([{ id: "activity-2" }]);
  });

  test("an activity that the user dismissed is not started again", async () => {
    await widgets.syncLiveActivity(PROPS);
    await widgetKit.activities[0].end();

    await widgets.syncLiveActivity(PROPS);

    expect(widgetKit.activities).toEqual([]);
  });

  test("no activity starts in the background", async () => {
    AppState.currentState = "background";

    expect(await widgets.syncLiveActivity(PROPS)).toBeNull();
  });

  test("no activity starts when they are off in Settings", async () => {
    widgetKit.areActivitiesEnabled = false;

    expect(await widgets.syncLiveActivity(PROPS)).toBeNull();
  });
});

describePlatform("android", () => {
  test("the ongoing notification shows the start and the address, and opens the gathering", async () => {
    await widgets.syncLiveActivity(PROPS, "camille");

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content).toMatchObject({
      title: "Balade du Beaujolais",
      body: "Starts: 09:00 · Place Guichard, Lyon 3e",
      sticky: true,
      data: { path: "gatherings/ride", recipientId: "camille" },
    });
  });

  test("an unchanged notification is not presented again", async () => {
    await widgets.syncLiveActivity(PROPS, "camille");

    await widgets.syncLiveActivity(PROPS, "camille");

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test("no notification is presented without the permission", async () => {
    setPushPermission("denied");

    expect(await widgets.syncLiveActivity(PROPS, "camille")).toBeNull();
  });
});
