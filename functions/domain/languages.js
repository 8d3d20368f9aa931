export const LANGUAGES = ["fr", "en"];
export const DEFAULT_LANGUAGE = "fr";
