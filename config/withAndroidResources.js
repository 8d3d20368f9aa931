import configPlugins from "expo/config-plugins.js";
import { WIDGET_TEXTS } from "./nativeTexts.js";

const { AndroidConfig, withAndroidStyles, withStringsXml } = configPlugins;

// `locales` generates only the translations, and Android's build drops a string that has no default value.
function addDefaultTexts(config) {
  const items = Object.entries(WIDGET_TEXTS.fr).map(([name, value]) =>
    AndroidConfig.Resources.buildResourceItem({ name, value }),
  );
  return { ...config, modResults: AndroidConfig.Strings.setStringItem(items, config.modResults) };
}

// Without it, the date dialogs and the text selection handles have AppCompat's teal.
function addAccentColor(config) {
  const modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: "colorAccent",
    value: "@color/colorPrimary",
  });
  return { ...config, modResults };
}

/** The config plugin for the Android resources that Expo's config has no option for. */
export function withAndroidResources(config) {
  return withAndroidStyles(withStringsXml(config, addDefaultTexts), addAccentColor);
}
