import { buildAppConfig } from "../config/buildAppConfig.js";
import { FIREBASE_OPTIONS, LOOPBACK_HOST, PORTS } from "./settings.js";

const appConfig = buildAppConfig({
  assetDirectory: "../assets",
  googleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
  settings: {
    firebase: FIREBASE_OPTIONS,
    shareBaseUrl: `http://${LOOPBACK_HOST}:${PORTS.expo}/`,
    contactEmail: "contact@pleinsphares.example",
  },
});

export default {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  web: { lang: "fr" },
};
