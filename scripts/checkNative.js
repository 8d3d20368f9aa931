// Generates the iOS and Android projects in a temporary directory and checks their targets and resources.
// Nothing is compiled.
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { PERMISSION_TEXTS } from "../config/nativeTexts.js";
import { SAMPLE_BUILD_ENVIRONMENT } from "./sampleBuildEnvironment.js";

const PREBUILD_INPUTS = ["app.config.js", "assets", "config", "functions/domain", "package.json", "targets", "themes"];
const IOS_ONLY_PACKAGES = ["@expo/ui", "expo-widgets", "react-native-watch-connectivity"];
const APP_GROUP_ENTITLEMENT =
  "<key>com.apple.security.application-groups</key> <array> <string>group.fr.pleinsphares.app</string>";
// expo-dev-client removes this key from release builds.
const DEBUG_ONLY_PERMISSION_KEY = "NSLocalNetworkUsageDescription";
const ANDROID_SOURCE = "android/app/src/main";

// The texts that each generated file must contain, with whitespace collapsed. An empty list requires only the file.
const EXPECTED_TEXTS_BY_PATH = {
  "ios/PleinsPhares.xcodeproj/project.pbxproj": [
    "ExpoWidgetsTarget.appex in Embed Foundation Extensions",
    "PRODUCT_BUNDLE_IDENTIFIER = fr.pleinsphares.app.widgets;",
    "PleinsPharesWatch.app in Embed Watch Content",
    "PRODUCT_BUNDLE_IDENTIFIER = fr.pleinsphares.app.watch;",
    "INFOPLIST_KEY_WKCompanionAppBundleIdentifier = fr.pleinsphares.app;",
  ],
  "ios/PleinsPhares/Info.plist": [
    "<key>NSSupportsLiveActivities</key> <true/>",
    "<key>ExpoWidgets_EnablePushNotifications</key> <true/>",
  ],
  "ios/PleinsPhares/PleinsPhares.entitlements": [
    APP_GROUP_ENTITLEMENT,
    "<key>aps-environment</key>",
    "applinks:links.example",
  ],
  "ios/PleinsPhares/PrivacyInfo.xcprivacy": ["<string>1C8F.1</string>"],
  "ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements": [APP_GROUP_ENTITLEMENT],
  "ios/ExpoWidgetsTarget/index.swift": ["NextGathering()", "WidgetLiveActivity()"],
  "ios/ExpoWidgetsTarget/NextGathering.swift": [".supportedFamilies([.systemSmall, .systemMedium])"],
  "targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json": [],
  [`${ANDROID_SOURCE}/AndroidManifest.xml`]: [
    '<receiver android:name=".widget.NextGatheringSmall"',
    '<receiver android:name=".widget.NextGatheringMedium"',
    '<data android:scheme="pleinsphares"/>',
  ],
  [`${ANDROID_SOURCE}/java/fr/pleinsphares/app/widget/NextGatheringSmall.java`]: ["extends RNWidgetProvider"],
  [`${ANDROID_SOURCE}/java/fr/pleinsphares/app/widget/NextGatheringMedium.java`]: ["extends RNWidgetProvider"],
  [`${ANDROID_SOURCE}/res/xml/widgetprovider_nextgatheringsmall.xml`]: ['android:updatePeriodMillis="1800000"'],
  [`${ANDROID_SOURCE}/res/xml/widgetprovider_nextgatheringmedium.xml`]: ['android:updatePeriodMillis="1800000"'],
  [`${ANDROID_SOURCE}/res/drawable/nextgatheringsmall_preview.png`]: [],
  [`${ANDROID_SOURCE}/res/drawable/nextgatheringmedium_preview.png`]: [],
  [`${ANDROID_SOURCE}/res/values/strings.xml`]: ['<string name="widget_label">Prochain rasso</string>'],
  [`${ANDROID_SOURCE}/res/values-b+en/strings.xml`]: ['<string name="widget_label">"Next meet"</string>'],
  [`${ANDROID_SOURCE}/res/values/styles.xml`]: ['<item name="colorAccent">@color/colorPrimary</item>'],
  [`${ANDROID_SOURCE}/assets/fonts/BarlowCondensed_700Bold.ttf`]: [],
};

function runBinary(name, commandArguments, workingDirectory) {
  return execFileSync(path.resolve("node_modules/.bin", name), commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...SAMPLE_BUILD_ENVIRONMENT },
    encoding: "utf8",
  });
}

function generateProjects(projectDirectory) {
  PREBUILD_INPUTS.forEach((input) => cpSync(input, path.join(projectDirectory, input), { recursive: true }));
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  // react-native-android-widget writes its files relative to the working directory.
  runBinary("expo", ["prebuild", "--no-install"], projectDirectory);
}

function listFileErrors(projectDirectory) {
  return Object.entries(EXPECTED_TEXTS_BY_PATH).flatMap(([relativePath, expectedTexts]) => {
    const filePath = path.join(projectDirectory, relativePath);
    if (!existsSync(filePath)) {
      return [`${relativePath} was not generated`];
    }
    const content = readFileSync(filePath, "utf8").replace(/\s+/g, " ");
    return expectedTexts.filter((text) => !content.includes(text)).map((text) => `${relativePath} lacks ${text}`);
  });
}

function listTranslationErrors(projectDirectory) {
  const infoPlist = readFileSync(path.join(projectDirectory, "ios/PleinsPhares/Info.plist"), "utf8");
  return infoPlist
    .match(/NS\w+UsageDescription/g)
    .filter((key) => key !== DEBUG_ONLY_PERMISSION_KEY && !(PERMISSION_TEXTS.fr[key] && PERMISSION_TEXTS.en[key]))
    .map((key) => `Info.plist has the key ${key}; add it to each language of PERMISSION_TEXTS`);
}

function listAutolinkingErrors() {
  const linkedModules = ["resolve", "react-native-config"]
    .map((command) => runBinary("expo-modules-autolinking", [command, "--platform", "android", "--json"]))
    .join();
  return IOS_ONLY_PACKAGES.filter((name) => linkedModules.includes(`"${name}"`)).map(
    (name) => `${name} is linked on Android; add it to expo.autolinking.android.exclude in package.json`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "pleins-phares-prebuild-"));
try {
  generateProjects(temporaryDirectory);
  const errors = [
    ...listFileErrors(temporaryDirectory),
    ...listTranslationErrors(temporaryDirectory),
    ...listAutolinkingErrors(),
  ];
  if (errors.length > 0) {
    throw new Error(`The native projects failed ${errors.length} checks:\n${errors.join("\n")}`);
  }
  console.log("The iOS and Android projects contain their targets and resources.");
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
