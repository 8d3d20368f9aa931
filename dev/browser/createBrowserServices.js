import { config } from "@config";
import { createBackend } from "@core/lib/backend";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence } from "firebase/auth";
import { connectToEmulators } from "../emulators/connectToEmulators";
import { LOOPBACK_HOST } from "../settings";
import * as audio from "./audio";
import * as calendar from "./calendar";
import { DatePicker } from "./DatePicker";
import * as files from "./files";
import * as location from "./location";
import * as maps from "./maps";
import * as network from "./network";
import * as push from "./push";
import { addReadFaults } from "./readFaults";
import * as sharing from "./sharing";
import * as video from "./video";
import * as widgets from "./widgets";

export const EMULATOR_HOST = window.location.hostname === "localhost" ? LOOPBACK_HOST : window.location.hostname;

/** The browser's counterpart of createDeviceServices. */
export function createBrowserServices() {
  const backend = createBackend({ options: config.firebase, persistence: browserLocalPersistence });
  return {
    backend: addReadFaults(connectToEmulators(backend, EMULATOR_HOST)),
    DatePicker,
    files,
    location,
    maps,
    network,
    secureStorage: AsyncStorage,
    audio,
    push,
    video,
    calendar,
    widgets,
    sharing,
  };
}
