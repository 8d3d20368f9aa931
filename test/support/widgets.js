// Reads what the operating system would draw, over the mocks of the widget libraries.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import vm from "node:vm";
import { NativeModules, Platform } from "react-native";
import { SAMPLE_BUILD_ENVIRONMENT } from "../../scripts/sampleBuildEnvironment";
import { widgetKit } from "../fakes/fakeExpoWidgets";

/** Defines tests that exist only under the Jest preset of `platform`. */
export function describePlatform(platform, defineTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}

/** Builds the script that the widget extension runs, and returns `renderLayout(name, props, environment)`. */
export function buildIosRuntime() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "pleins-phares-widget-runtime-"));
  const bundlePath = path.join(outputDirectory, "ExpoWidgets.bundle");
  const runtime = vm.createContext();
  try {
    execFileSync("node", ["node_modules/expo-widgets/scripts/build-bundle.mjs", ".", "--bundle-output", bundlePath], {
      env: { ...process.env, ...SAMPLE_BUILD_ENVIRONMENT, NODE_ENV: "production" },
    });
    vm.runInContext(readFileSync(bundlePath, "utf8"), runtime);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  return function renderLayout(name, props, environment) {
    runtime.__expoWidgetLayout = vm.runInContext(`(${widgetKit.layoutsByName[name]})`, runtime);
    return runtime.__expoWidgetRender(props, environment);
  };
}

/** Returns the values of `propName` in an iOS or Android widget tree, in reading order. */
export function listPropValues(node, propName) {
  const children = [node.children ?? node.props.children].flat().filter(Boolean);
  return [node.props[propName] ?? [], ...children.map((child) => listPropValues(child, propName))].flat();
}

export function listWidgetUrls(iosNode) {
  return listPropValues(iosNode, "modifiers")
    .filter(({ $type }) => $type === "widgetURL")
    .map(({ url }) => url);
}

/** `size` is "Small" or "Medium". */
export function getAndroidTree(size) {
  const { calls } = NativeModules.AndroidWidget.drawWidgetById.mock;
  const [{ light }] = calls.findLast(([, name]) => name === `NextGathering${size}`);
  return light;
}

/** Returns the title and the two unread counts of the current platform's medium widget. */
export function getWidgetSummary() {
  if (Platform.OS === "ios") {
    const [{ props }] = widgetKit.timeline;
    return `${props.title}, ${props.unreadTotal.label}`;
  }
  return getAndroidTree("Medium").props.accessibilityLabel;
}
