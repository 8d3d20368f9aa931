import { DEFAULT_LANGUAGE, LANGUAGES } from "@pleins-phares/functions/domain/languages";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { i18n } from "./index";

const LANGUAGE_KEY = "language";

/** Applies the language chosen in Settings, or else the first supported language of the phone. */
export async function restoreLanguage() {
  const candidates = [
    await AsyncStorage.getItem(LANGUAGE_KEY),
    ...getLocales().map(({ languageCode }) => languageCode),
  ];
  await i18n.changeLanguage(candidates.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE);
}

export async function selectLanguage(language) {
  // The language changes before any await: a native picker reverts to its previous value unless it renders the new one.
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}
