import { LOOPBACK_HOST, PORTS } from "../settings.js";

/** Points the Admin SDK at the emulators, and keeps the tools from reaching for the network. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FUNCTIONS_DISCOVERY_TIMEOUT: "90",
  FUNCTIONS_EMULATOR_PARALLEL: "3",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  npm_config_offline: "true",
};
