import { createProductionAdapters, secrets } from "./adapters/createProductionAdapters.js";
import { createFunctions } from "./createFunctions.js";
import { getShareSettings } from "./share/settings.js";

export const { createSessionToken, notifySavers, processMedia, purgeAccount, runCommand, runMaintenance, share } =
  createFunctions({
    createAdapters: createProductionAdapters,
    getShareSettings,
    secrets,
  });
