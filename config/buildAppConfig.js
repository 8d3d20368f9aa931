import { APP_ID, APP_SCHEME, LINK_PATH_PREFIXES } from "../functions/domain/appLinks.js";
import { accent, background } from "../themes/colors.js";
import { buildWidgetPlugins } from "./buildWidgetPlugins.js";

const PERMISSION_TEXTS = {
  calendar: "Pleins Phares accède à ton calendrier pour y ajouter les rassos que tu choisis.",
  camera: "Pleins Phares utilise l’appareil photo pour photographier tes véhicules, tes rassos et tes stories.",
  photos: "Pleins Phares accède aux photos et aux vidéos que tu choisis de publier.",
  microphone: "Pleins Phares utilise le micro pour tes vocaux et le son de tes vidéos.",
  location:
    "Pleins Phares utilise ta position pour afficher les rassos autour de toi et, si tu les actives, tes croisements.",
};

/** Builds the Expo config. `settings` reaches the app as `config`, in config/index.js. */
export function buildAppConfig({ settings, assetDirectory, appleTeamId, googleMapsApiKey, googleServicesFile }) {
  const linkHost = new URL(settings.shareBaseUrl).hostname;
  return {
    name: "Pleins Phares",
    slug: "pleins-phares",
    scheme: APP_SCHEME,
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: background,
    primaryColor: accent,
    icon: `${assetDirectory}/icon.png`,
    extra: settings,
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId,
      associatedDomains: [`applinks:${linkHost}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: "fr" },
    },
    android: {
      package: APP_ID,
      googleServicesFile,
      allowBackup: false,
      // The system's event form needs no permission.
      blockedPermissions: ["android.permission.READ_CALENDAR", "android.permission.WRITE_CALENDAR"],
      adaptiveIcon: { foregroundImage: `${assetDirectory}/adaptive-icon.png`, backgroundColor: background },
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
      ["expo-audio", { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false }],
      ["expo-calendar", { calendarPermission: PERMISSION_TEXTS.calendar, remindersPermission: false }],
      [
        "expo-image-picker",
        {
          cameraPermission: PERMISSION_TEXTS.camera,
          photosPermission: PERMISSION_TEXTS.photos,
          microphonePermission: PERMISSION_TEXTS.microphone,
        },
      ],
      ["expo-localization", { supportedLocales: ["fr", "en"] }],
      [
        "expo-location",
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
      ["expo-notifications", { icon: `${assetDirectory}/notification-icon.png`, color: accent }],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-splash-screen", { image: `${assetDirectory}/splash.png`, imageWidth: 180, backgroundColor: background }],
      "expo-video",
      ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
      ...buildWidgetPlugins(APP_ID),
      // Adds targets/watch. The development server has no appleTeamId, for which this plugin would print a warning.
      ...(appleTeamId ? ["@bacons/apple-targets"] : []),
    ],
  };
}
