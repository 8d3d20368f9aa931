// The Firebase CLI asks for each parameter below that has neither a value nor a default before it deploys.
import { defineString } from "firebase-functions/params";
import { APP_SCHEME } from "../domain/appLinks.js";
import { defineRequiredString, getRequiredValue } from "../lib/settings.js";

const shareBaseUrl = defineRequiredString("SHARE_BASE_URL");
const contactEmail = defineRequiredString("CONTACT_EMAIL");
const appleTeamId = defineRequiredString("APPLE_TEAM_ID");
const androidCertificateFingerprints = defineRequiredString("ANDROID_CERTIFICATE_FINGERPRINTS");
const appStoreUrl = defineString("APP_STORE_URL", { default: "" });
const playStoreUrl = defineString("PLAY_STORE_URL", { default: "" });

/** A link's path, such as "gatherings/abc", is appended to `baseUrl` for its page and to `appUrlPrefix` for the app. */
export function getShareSettings() {
  return {
    baseUrl: new URL(getRequiredValue(shareBaseUrl)).href,
    appUrlPrefix: `${APP_SCHEME}://`,
    contactEmail: getRequiredValue(contactEmail),
    appleTeamId: getRequiredValue(appleTeamId),
    androidCertificateFingerprints: getRequiredValue(androidCertificateFingerprints).split(/\s*,\s*/),
    appStoreUrl: appStoreUrl.value(),
    playStoreUrl: playStoreUrl.value(),
  };
}
