// The app's build and the association files of the share function must agree on these values.
export const APP_ID = "fr.pleinsphares.app";
export const APP_SCHEME = "pleinsphares";
export const LINK_PATH_PREFIXES = ["/gatherings/", "/users/", "/vehicles/"];
