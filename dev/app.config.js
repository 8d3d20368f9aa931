import { buildAppConfig } from "../config/buildAppConfig.js";
import { FIREBASE_OPTIONS } from "./settings.js";
import { getShareSettings } from "./shareSettings.js";

const { baseUrl, contactEmail } = getShareSettings();
const appConfig = buildAppConfig({
  assetDirectory: "../assets",
  googleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
  settings: {
    firebase: FIREBASE_OPTIONS,
    shareBaseUrl: baseUrl,
    contactEmail,
  },
});

export default {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  web: { lang: "fr" },
};
