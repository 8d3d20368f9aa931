import { APP_ID } from "../functions/domain/appLinks.js";
import { MINUTE_MS } from "../functions/domain/durations.js";
import { ANDROID_WIDGET_NAMES, IOS_WIDGET_NAME } from "../functions/domain/widgets.js";
import { WIDGET_TEXTS } from "./nativeTexts.js";

const ANDROID_FONT_PATHS = [
  "./node_modules/@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf",
  "./node_modules/@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf",
  "./node_modules/@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf",
];
const ANDROID_WIDGET_OPTIONS = {
  label: "@string/widget_label",
  description: "@string/widget_description",
  minHeight: "110dp",
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // The shortest period that Android allows. Each update drops the gatherings that have ended.
  updatePeriodMillis: 30 * MINUTE_MS,
};

/** Returns the config plugins that generate the iOS widget extension and the Android widget receivers. */
export function buildWidgetPlugins(assetDirectory) {
  return [
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        enablePushNotifications: true,
        widgets: [
          {
            name: IOS_WIDGET_NAME,
            displayName: WIDGET_TEXTS.fr.widget_label,
            description: WIDGET_TEXTS.fr.widget_description,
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
          {
            ...ANDROID_WIDGET_OPTIONS,
            name: ANDROID_WIDGET_NAMES.small,
            minWidth: "110dp",
            targetCellWidth: 2,
            previewImage: `${assetDirectory}/widgets/small.png`,
          },
          {
            ...ANDROID_WIDGET_OPTIONS,
            name: ANDROID_WIDGET_NAMES.medium,
            minWidth: "250dp",
            targetCellWidth: 4,
            previewImage: `${assetDirectory}/widgets/medium.png`,
          },
        ],
      },
    ],
  ];
}
