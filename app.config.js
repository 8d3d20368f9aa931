import { buildAppConfig } from "./config/buildAppConfig.js";

function getSetting(name) {
  if (!process.env[name]) {
    throw new Error(`Environment variable ${name} is not set; copy .env.example to .env and fill it in`);
  }
  return process.env[name];
}

export default buildAppConfig({
  assetDirectory: "./assets",
  appleTeamId: getSetting("APPLE_TEAM_ID"),
  googleMapsApiKey: getSetting("GOOGLE_MAPS_ANDROID_API_KEY"),
  googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
  settings: {
    firebase: {
      apiKey: getSetting("FIREBASE_API_KEY"),
      projectId: getSetting("FIREBASE_PROJECT_ID"),
      appId: getSetting("FIREBASE_APP_ID"),
    },
    shareBaseUrl: getSetting("SHARE_BASE_URL"),
    contactEmail: getSetting("CONTACT_EMAIL"),
  },
});
