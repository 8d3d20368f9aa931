import { buildEnglishPrivacyPolicy } from "./en/privacy.js";
import { buildEnglishTerms } from "./en/terms.js";
import { buildFrenchPrivacyPolicy } from "./fr/privacy.js";
import { buildFrenchTerms } from "./fr/terms.js";

const BUILDERS = {
  terms: { fr: buildFrenchTerms, en: buildEnglishTerms },
  privacy: { fr: buildFrenchPrivacyPolicy, en: buildEnglishPrivacyPolicy },
};

/** `name` is "terms" or "privacy". Returns plain text as `{ title, revision, sections: [{ heading, paragraphs }] }`. */
export function buildLegalDocument(name, { language, contactEmail }) {
  return BUILDERS[name][language](contactEmail);
}
