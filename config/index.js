import Constants from "expo-constants";

/** The settings that app.config.js reads from the environment at build time. */
export const config = {
  ...Constants.expoConfig.extra,
  appVersion: Constants.expoConfig.version,
};
