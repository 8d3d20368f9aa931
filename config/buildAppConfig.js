import { APP_ID, APP_SCHEME, LINK_PATH_PREFIXES } from "../functions/domain/appLinks.js";
import { accent, background } from "../themes/colors.js";
import { buildWidgetPlugins } from "./buildWidgetPlugins.js";
import { PERMISSION_TEXTS, WIDGET_TEXTS } from "./nativeTexts.js";
import { withAndroidResources } from "./withAndroidResources.js";

// Expo's template and libraries declare these, but the app uses none. The system's event form needs no permission.
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_CALENDAR",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_CALENDAR",
];
// expo-widgets shares UserDefaults with its extension, and has no privacy manifest of its own to declare it.
const APP_GROUP_DEFAULTS_ACCESS = {
  NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
  NSPrivacyAccessedAPITypeReasons: ["1C8F.1"],
};

/** Builds the Expo config. `settings` reaches the app as `config`, in config/index.js. */
export function buildAppConfig({ settings, assetDirectory, appleTeamId, googleMapsApiKey, googleServicesFile }) {
  const linkHost = new URL(settings.shareBaseUrl).hostname;
  return {
    name: "Pleins Phares",
    slug: "pleins-phares",
    scheme: APP_SCHEME,
    version: "1.1.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: background,
    primaryColor: accent,
    icon: `${assetDirectory}/icon.png`,
    locales: {
      fr: { ios: PERMISSION_TEXTS.fr, android: WIDGET_TEXTS.fr },
      en: { ios: PERMISSION_TEXTS.en, android: WIDGET_TEXTS.en },
    },
    extra: settings,
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId,
      associatedDomains: [`applinks:${linkHost}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: "fr" },
      privacyManifests: { NSPrivacyAccessedAPITypes: [APP_GROUP_DEFAULTS_ACCESS] },
    },
    android: {
      package: APP_ID,
      googleServicesFile,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: background,
      },
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: "https", host: linkHost, pathPrefix })),
        },
      ],
    },
    plugins: [
      "@react-native-community/datetimepicker",
      [
        "expo-audio",
        { microphonePermission: PERMISSION_TEXTS.fr.NSMicrophoneUsageDescription, enableBackgroundPlayback: false },
      ],
      [
        "expo-calendar",
        { calendarPermission: PERMISSION_TEXTS.fr.NSCalendarsUsageDescription, remindersPermission: false },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: PERMISSION_TEXTS.fr.NSCameraUsageDescription,
          photosPermission: PERMISSION_TEXTS.fr.NSPhotoLibraryUsageDescription,
          microphonePermission: PERMISSION_TEXTS.fr.NSMicrophoneUsageDescription,
        },
      ],
      ["expo-localization", { supportedLocales: ["fr", "en"] }],
      [
        "expo-location",
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.fr.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The app never asks, but App Store Connect rejects a build that links Core Motion without this text.
          motionUsagePermission: PERMISSION_TEXTS.fr.NSMotionUsageDescription,
        },
      ],
      ["expo-notifications", { icon: `${assetDirectory}/notification-icon.png`, color: accent }],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-splash-screen", { image: `${assetDirectory}/splash.png`, imageWidth: 180, backgroundColor: background }],
      "expo-video",
      ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
      withAndroidResources,
      ...buildWidgetPlugins(assetDirectory),
      // Adds targets/watch. The development server has no appleTeamId, for which this plugin would print a warning.
      ...(appleTeamId ? ["@bacons/apple-targets"] : []),
    ],
  };
}
