import { createFakePlateLookup } from "../../test/fakes/fakePlateLookup.js";
import { PORTS } from "../settings.js";
import { createDiskMediaStore } from "./diskMediaStore.js";
import { createRecordingPush } from "./recordingPush.js";

export function createFakeAdapters({ db }) {
  return {
    mediaStore: createDiskMediaStore({
      directory: process.env.DEV_MEDIA_DIRECTORY,
      baseUrl: `http://${process.env.DEV_HOST}:${PORTS.media}`,
    }),
    push: createRecordingPush(db),
    plateLookup: createFakePlateLookup(),
    plateHashSecret: "development-only",
  };
}
