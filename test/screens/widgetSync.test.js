import { useSavedAccountsStore } from "@core/auth/savedAccounts";
import * as push from "@core/device/push";
import * as widgets from "@core/device/widgets";
import { useGathering } from "@core/gatherings/hooks";
import { ServicesContext } from "@core/lib/services";
import { createSession, SessionContext } from "@core/lib/session";
import { applyReactionToCache } from "@core/reactions/service";
import { useWidgetReset, useWidgetSync } from "@core/widgets/hooks";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { act, cleanupAsync, render, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import { updateApplicationContext, watchEvents } from "react-native-watch-connectivity";
import { buildLiveActivityProps } from "../../functions/domain/liveActivities";
import { startActivity, widgetKit } from "../fakes/fakeExpoWidgets";
import { createMemoryDatabase } from "../fakes/memoryDatabase";
import { buildGathering } from "../support/builders";
import { setPushPermission } from "../support/notifications";
import { describePlatform, getWidgetSummary } from "../support/widgets";

const RIDE = buildGathering({ id: "ride" });
const HOUR_BEFORE_START = Date.parse("2027-04-11T06:00Z");
const PROPS = buildLiveActivityProps(RIDE, { language: "en", now: HOUR_BEFORE_START });

let database;
let session;
const callFunction = jest.fn(async () => null);

function WidgetTasks() {
  useWidgetReset();
  useWidgetSync();
  return null;
}

function OpenDetail() {
  useGathering("ride");
  return null;
}

/** Starts the hooks with an empty query cache, and waits until the widget shows the saved gathering. */
async function launchApp(openScreen = null) {
  useSavedAccountsStore.setState({ activeUserId: "camille" });
  session = createSession({ openDatabase: () => database, callFunction }, "camille");
  render(
    <ServicesContext value={{ push, widgets }}>
      <SessionContext value={session}>
        <QueryClientProvider client={session.queryClient}>
          {openScreen}
          <WidgetTasks />
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>,
  );
  await waitFor(() => expect(getWidgetSummary()).toContain("Balade du Beaujolais"));
}

async function quitApp() {
  await cleanupAsync();
  session?.close();
}

function returnToForeground(now) {
  focusManager.setFocused(false);
  Date.now = () => Date.parse(now);
  focusManager.setFocused(true);
}

function setSaved(targetId, isActive) {
  applyReactionToCache(session, { type: "gathering_save", targetId, isActive }, { count: Number(isActive) });
}

function addNotification(type, path) {
  database.setDocument("users/camille/notifications/first", { type, path, actor_ids: [], is_read: false });
}

/** Returns the ids of each request for gatherings. */
function listRequestedIds() {
  return database.getPage.mock.calls
    .filter(([{ path }]) => path === "gatherings")
    .map(([{ filters }]) => filters[0][2]);
}

function getLastRegistration() {
  return callFunction.mock.calls.findLast(([, { name }]) => name === "registerLiveActivity")[1].input;
}

beforeEach(() => {
  Date.now = () => HOUR_BEFORE_START;
  AppState.currentState = "active";
  setPushPermission("granted");
  database = createMemoryDatabase({
    "gatherings/ride": RIDE,
    "gatherings/past": buildGathering({ status: "ended", ends_at: Date.parse("2027-04-04T12:00Z") }),
    "gatherings/coffee": buildGathering({ title: "Cars & Coffee", starts_at: Date.parse("2027-04-11T06:30Z") }),
    "users/camille/indexes/reactions": { saved_gathering_ids: ["past", "ride"] },
  });
});

afterEach(async () => {
  await quitApp();
  await widgets.syncLiveActivity(null);
});

test.each([
  ["a save", () => setSaved("coffee", true), "Cars & Coffee"],
  ["an unsave", () => setSaved("ride", false), "No meets planned"],
  [
    "a new message",
    () => database.setDocument("users/camille/indexes/messages", { unread_counts: { lea: 2 } }),
    "2 unread messages",
  ],
  ["a sign-out", () => useSavedAccountsStore.setState({ activeUserId: null }), "Pleins Phares"],
  ["an account switch", () => useSavedAccountsStore.setState({ activeUserId: "lea" }), "Pleins Phares"],
])("the widget follows %s", async (description, applyChange, expectedText) => {
  await launchApp();

  applyChange();

  await waitFor(() => expect(getWidgetSummary()).toContain(expectedText));
});

test("the widget is filled despite a corrupt stored list of finished gatherings", async () => {
  await AsyncStorage.setItem("account:camille:finishedGatherings", "{");

  await launchApp();

  expect(getWidgetSummary()).toContain("Balade du Beaujolais");
});

test("the notification of a cancellation removes the gathering from the widget", async () => {
  await launchApp();

  database.setDocument("gatherings/ride", { status: "cancelled" });
  addNotification("gathering_cancelled", "gatherings/ride");

  await waitFor(() => expect(getWidgetSummary()).toContain("No meets planned"));
});

test("the notification of a moderator's removal removes the gathering from the widget", async () => {
  await launchApp();

  database.deleteDocument("gatherings/ride");
  addNotification("gathering_hidden", "gatherings/ride");

  await waitFor(() => expect(getWidgetSummary()).toContain("No meets planned"));
});

test("the edit of a gathering that the widget shows reaches the cached lists", async () => {
  await launchApp(<OpenDetail />);
  session.queryClient.setQueryData(["gatherings", "list"], [RIDE]);
  database.setDocument("gatherings/ride", { title: "Balade des cols" });

  await act(() => session.queryClient.invalidateQueries({ queryKey: ["gatherings", "document", "ride"] }));

  expect(session.queryClient.getQueryData(["gatherings", "list"])).toMatchObject([{ title: "Balade des cols" }]);
});

test("a later launch does not read a saved gathering that has ended", async () => {
  await launchApp();
  await quitApp();
  database.getPage.mockClear();

  await launchApp();

  await waitFor(() => expect(listRequestedIds()).toEqual([["ride"]]));
});

describe("with 7 upcoming saved gatherings", () => {
  beforeEach(async () => {
    const days = [17, 16, 15, 14, 13, 12];
    for (const day of days) {
      const dates = { starts_at: Date.parse(`2027-04-${day}T07:00Z`), ends_at: Date.parse(`2027-04-${day}T12:00Z`) };
      database.setDocument(`gatherings/april${day}`, buildGathering(dates));
    }
    database.setDocument("users/camille/indexes/reactions", {
      saved_gathering_ids: [...days.map((day) => `april${day}`), "ride"],
    });
    await launchApp();
  });

  test("a first launch reads them in one request", () => {
    expect(listRequestedIds()).toEqual([["april17", "april16", "april15", "april14", "april13", "april12", "ride"]]);
  });

  test.each([
    ["the next 5", "2027-04-11T06:11Z", ["ride", "april12", "april13", "april14", "april15"]],
    ["also one that has ended", "2027-04-11T15:00Z", ["ride", "april12", "april13", "april14", "april15", "april16"]],
  ])("a return to the foreground reads %s", async (description, now, expectedIds) => {
    database.getPage.mockClear();

    returnToForeground(now);

    await waitFor(() => expect(listRequestedIds()).toEqual([expectedIds]));
  });

  test("the widget shows the last one within a day of an unnotified change to an earlier date", async () => {
    database.setDocument("gatherings/april17", { title: "Avancé", starts_at: Date.parse("2027-04-12T06:30Z") });

    returnToForeground("2027-04-12T06:00Z");

    await waitFor(() => expect(getWidgetSummary()).toContain("Avancé"));
  });

  test("the notification of a change reads the last one at once", async () => {
    addNotification("gathering_postponed", "gatherings/april17");

    await waitFor(() => expect(database.getDocument).toHaveBeenCalledWith("gatherings/april17"));
  });
});

test("an unsave tells the server that the phone shows no activity", async () => {
  await launchApp();
  await waitFor(() => expect(getLastRegistration().activity).not.toBeNull());

  setSaved("ride", false);

  await waitFor(() => expect(getLastRegistration().activity).toBeNull());
});

describePlatform("ios", () => {
  test("the app starts the activity and registers its tokens", async () => {
    await launchApp();

    await waitFor(() =>
      expect(getLastRegistration()).toEqual({
        deviceToken: "device-token-0001",
        startToken: "activity-start-token",
        activity: { id: "activity-1", gatheringId: "ride", updateToken: "activity-1-update-token" },
      }),
    );
  });

  test.each([
    ["an unsave", () => setSaved("ride", false)],
    ["a sign-out", () => useSavedAccountsStore.setState({ activeUserId: null })],
  ])("%s ends the activity", async (description, applyChange) => {
    await launchApp();
    await waitFor(() => expect(widgetKit.activities).toHaveLength(1));

    applyChange();

    await waitFor(() => expect(widgetKit.activities).toEqual([]));
  });

  test("a launch keeps the activity that a push has started", async () => {
    startActivity(PROPS);

    await launchApp();

    await waitFor(() => expect(getLastRegistration().activity).toMatchObject({ id: "activity-1" }));
  });

  test("the first snapshot of a launch already has the saved gatherings", async () => {
    await launchApp();

    expect(JSON.parse(updateApplicationContext.mock.calls[0][0].snapshot).gatherings).toMatchObject([{ id: "ride" }]);
  });

  test("a watch app installed later receives the snapshot", async () => {
    await launchApp();
    updateApplicationContext.mockClear();

    watchEvents.emit("installed", true);

    expect(JSON.parse(updateApplicationContext.mock.lastCall[0].snapshot).gatherings).toMatchObject([{ id: "ride" }]);
  });
});

describePlatform("android", () => {
  test("an unsave removes the notification", async () => {
    await launchApp();

    setSaved("ride", false);

    await waitFor(() => expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("GatheringCountdown"));
  });
});
