import "intl-pluralrules";
import { DEFAULT_LANGUAGE, LANGUAGES } from "@pleins-phares/functions/domain/languages";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { englishTexts } from "./en";
import { frenchTexts } from "./fr";

// Each feature's file has its own top-level section, and adds its reasons to the shared `errors` section.
function mergeTexts(featureTexts) {
  const errors = Object.assign({}, ...featureTexts.map((texts) => texts.errors));
  return Object.assign({}, ...featureTexts, { errors });
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { fr: { translation: mergeTexts(frenchTexts) }, en: { translation: mergeTexts(englishTexts) } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  supportedLngs: LANGUAGES,
  interpolation: { escapeValue: false },
});
