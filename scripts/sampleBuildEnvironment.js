/** Sample values for the required settings of app.config.js, for checks that build the app but never run it. */
export const SAMPLE_BUILD_ENVIRONMENT = {
  FIREBASE_API_KEY: "sample-api-key",
  FIREBASE_PROJECT_ID: "sample-project",
  FIREBASE_APP_ID: "sample-app-id",
  SHARE_BASE_URL: "https://links.example",
  CONTACT_EMAIL: "contact@pleinsphares.example",
  APPLE_TEAM_ID: "SAMPLETEAM",
  GOOGLE_MAPS_ANDROID_API_KEY: "sample-maps-key",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};
