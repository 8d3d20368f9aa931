import { publishSnapshot } from "@core/device/widgets";
import { buildSnapshot } from "@core/widgets/snapshot";
import { waitFor } from "@testing-library/react-native";
import { colors } from "@themes";
import { AppRegistry } from "react-native";
import { widgetKit } from "../fakes/fakeExpoWidgets";
import { buildGathering, NOW } from "../support/builders";
import { buildIosRuntime, describePlatform, getAndroidTree, listPropValues, listWidgetUrls } from "../support/widgets";

const RIDE = buildGathering({ id: "ride" });
const ACCOUNT = { savedGatherings: [RIDE], unreadMessageCount: 3, unreadNotificationCount: 5 };
const LONG_TITLE_ACCOUNT = {
  ...ACCOUNT,
  savedGatherings: [{ ...RIDE, title: "Grand rassemblement mensuel des youngtimers" }],
};
const EMPTY_ACCOUNT = { savedGatherings: [], unreadMessageCount: 0, unreadNotificationCount: 0 };
const WIDGET_CASES = [
  ["Small", "a gathering", ACCOUNT, ["8", "SUN 11 APR · 09:00", "Balade du Beaujolais"]],
  ["Medium", "a gathering", ACCOUNT, ["SUN 11 APR · 09:00", "Balade du Beaujolais", "69", "Lyon 3e", "3", "5"]],
  ["Small", "the empty state", EMPTY_ACCOUNT, ["No meets planned", "Save a meet to see it here."]],
  ["Medium", "the empty state", EMPTY_ACCOUNT, ["No meets planned", "Save a meet to see it here.", "0", "0"]],
];

function publishAccount(account) {
  return publishSnapshot(buildSnapshot({ account, language: "en", now: Date.now() }));
}

beforeEach(() => {
  Date.now = () => NOW.getTime();
});

describePlatform("ios", () => {
  const { liveActivity } = buildSnapshot({ account: ACCOUNT, language: "en", now: Date.parse("2027-04-11T06:00Z") });
  let renderLayout;

  beforeAll(() => {
    renderLayout = buildIosRuntime();
  });

  async function renderWidget(size, account) {
    await publishAccount(account);
    const environment = { widgetFamily: `system${size}`, widgetContentMargins: {} };
    return renderLayout("NextGathering", widgetKit.timeline[0].props, environment);
  }

  function renderActivity({ isOngoing = false, isStale = false } = {}) {
    return renderLayout("GatheringCountdown", { ...liveActivity, isOngoing }, { isStale });
  }

  test.each(WIDGET_CASES)("the %s iOS widget shows %s", async (size, description, account, expectedTexts) => {
    expect(listPropValues(await renderWidget(size, account), "text")).toEqual(expectedTexts);
  });

  test("the iOS widget gives a long title three lines", async () => {
    const modifiers = listPropValues(await renderWidget("Small", LONG_TITLE_ACCOUNT), "modifiers");

    expect(modifiers).toContainEqual({ $type: "lineLimit", limit: 3 });
  });

  test("the widget links to its gathering", async () => {
    expect(listWidgetUrls(await renderWidget("Small", ACCOUNT))).toEqual(["pleinsphares://gatherings/ride"]);
  });

  test("each unread count links to its screen", async () => {
    const tree = await renderWidget("Medium", ACCOUNT);

    expect(listPropValues(tree, "destination")).toEqual(["pleinsphares://chats", "pleinsphares://notifications"]);
  });

  test.each(["systemSmall", "systemMedium"])("the %s placeholder renders without props", (widgetFamily) => {
    expect(renderLayout("NextGathering", {}, { widgetFamily }).type).toBe("HStackView");
  });

  test.each([
    [{ isOngoing: false, isStale: false }, "Starts in"],
    [{ isOngoing: false, isStale: true }, "Ends in"],
    [{ isOngoing: true, isStale: false }, "Ends in"],
    [{ isOngoing: true, isStale: true }, "Ended"],
  ])("the Lock Screen for %j shows the address and %s", (state, expectedLabel) => {
    const texts = listPropValues(renderActivity(state).banner, "text");

    expect(texts).toEqual(["Balade du Beaujolais", "Place Guichard, Lyon 3e", expectedLabel]);
  });

  test.each(["banner", "bannerSmall", "compactTrailing", "expandedTrailing"])(
    "%s counts down to the start",
    (section) => {
      expect(listPropValues(renderActivity()[section], "timerInterval")[0].upper).toBe(Date.parse("2027-04-11T07:00Z"));
    },
  );

  test("a stale activity counts down to the end", () => {
    const [interval] = listPropValues(renderActivity({ isStale: true }).banner, "timerInterval");

    expect(interval.upper).toBe(Date.parse("2027-04-11T14:30Z"));
  });

  test.each(["banner", "bannerSmall", "compactLeading", "minimal", "expandedLeading"])(
    "%s links to the gathering",
    (section) => {
      expect(listWidgetUrls(renderActivity()[section])).toEqual(["pleinsphares://gatherings/ride"]);
    },
  );

  test.each(["NextGathering", "GatheringCountdown"])("the colours of %s are the theme's", (name) => {
    const layoutColors = widgetKit.layoutsByName[name].match(/#[\dA-F]{6,8}/g);

    expect(Object.values(colors)).toEqual(expect.arrayContaining(layoutColors));
  });
});

describePlatform("android", () => {
  const [, getWidgetTask] = AppRegistry.registerHeadlessTask.mock.calls.find(
    ([name]) => name === "RNWidgetBackgroundTask",
  );

  async function renderWidget(size, account) {
    await publishAccount(account);
    return waitFor(() => getAndroidTree(size));
  }

  async function renderInBackground() {
    await getWidgetTask()({ widgetAction: "WIDGET_UPDATE", widgetName: "NextGatheringSmall", width: 160, height: 160 });
    return getAndroidTree("Small");
  }

  test.each(WIDGET_CASES)("the %s Android widget shows %s", async (size, description, account, expectedTexts) => {
    expect(listPropValues(await renderWidget(size, account), "text")).toEqual(expectedTexts);
  });

  test("the Android widget gives a long title three lines", async () => {
    expect(listPropValues(await renderWidget("Small", LONG_TITLE_ACCOUNT), "maxLines")).toContain(3);
  });

  test("no text follows the system's font scale", async () => {
    expect(listPropValues(await renderWidget("Medium", ACCOUNT), "allowFontScaling")).not.toContain(true);
  });

  test("the gathering and each unread count link to their screens", async () => {
    expect(listPropValues(await renderWidget("Medium", ACCOUNT), "clickActionData")).toEqual([
      { uri: "pleinsphares://gatherings/ride" },
      { uri: "pleinsphares://chats" },
      { uri: "pleinsphares://notifications" },
    ]);
  });

  test("a background update drops a gathering that has ended", async () => {
    await renderWidget("Medium", ACCOUNT);
    Date.now = () => RIDE.ends_at;

    expect(listPropValues(await renderInBackground(), "text")).toContain("No meets planned");
  });

  test("a widget added before the first launch asks to sign in", async () => {
    expect(listPropValues(await renderInBackground(), "text")).toContain("Connecte-toi pour voir tes rassos.");
  });
});
