import { createFunctions } from "../../functions/createFunctions.js";
import { createFakeAdapters } from "../fakes/createFakeAdapters.js";
import { getShareSettings } from "../shareSettings.js";

export const { createSessionToken, notifySavers, processMedia, purgeAccount, runCommand, share } = createFunctions({
  createAdapters: createFakeAdapters,
  getShareSettings,
});
