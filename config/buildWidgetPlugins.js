import { MINUTE_MS } from "../functions/domain/durations.js";
import { ANDROID_WIDGET_NAMES, IOS_WIDGET_NAME } from "../functions/domain/widgets.js";

const LABEL = "Prochain rasso";
const DESCRIPTION = "Ton prochain rasso enregistré, tes messages et tes notifications.";
const ANDROID_FONT_PATHS = [
  "./node_modules/@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf",
  "./node_modules/@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf",
  "./node_modules/@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf",
];
const ANDROID_WIDGET_OPTIONS = {
  label: LABEL,
  description: DESCRIPTION,
  minHeight: "110dp",
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // The shortest period that Android allows. Each update drops the gatherings that have ended.
  updatePeriodMillis: 30 * MINUTE_MS,
};

/** Returns the config plugins that generate the iOS widget extension and the Android widget receivers. */
export function buildWidgetPlugins(appId) {
  return [
    [
      "expo-widgets",
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        enablePushNotifications: true,
        widgets: [
          {
            name: IOS_WIDGET_NAME,
            displayName: LABEL,
            description: DESCRIPTION,
            ios: { supportedFamilies: ["systemSmall", "systemMedium"] },
          },
        ],
      },
    ],
    [
      "react-native-android-widget",
      {
        fonts: ANDROID_FONT_PATHS,
        widgets: [
          { ...ANDROID_WIDGET_OPTIONS, name: ANDROID_WIDGET_NAMES.small, minWidth: "110dp", targetCellWidth: 2 },
          { ...ANDROID_WIDGET_OPTIONS, name: ANDROID_WIDGET_NAMES.medium, minWidth: "250dp", targetCellWidth: 4 },
        ],
      },
    ],
  ];
}
