import { config } from "@config";
import { createBackend } from "@core/lib/backend";
import { getReactNativePersistence } from "firebase/auth";
import * as audio from "./audio";
import * as calendar from "./calendar";
import { DatePicker } from "./DatePicker";
import * as files from "./files";
import * as location from "./location";
import * as maps from "./maps";
import * as network from "./network";
import * as push from "./push";
import * as secureStorage from "./secureStorage";
import * as sharing from "./sharing";
import * as video from "./video";
import * as widgets from "./widgets";

export function createDeviceAdapters() {
  return {
    DatePicker,
    files,
    location,
    maps,
    network,
    secureStorage,
    audio,
    push,
    video,
    calendar,
    widgets,
    sharing,
  };
}

/** Returns the `services` of App on a phone. */
export function createDeviceServices() {
  const backend = createBackend({ options: config.firebase, persistence: getReactNativePersistence(secureStorage) });
  return { ...createDeviceAdapters(), backend };
}
