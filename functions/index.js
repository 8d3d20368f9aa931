import { createProductionAdapters, secrets } from "./adapters/createProductionAdapters.js";
import { createFunctions } from "./createFunctions.js";

export const { createSessionToken, notifySavers, processMedia, runCommand, runMaintenance } = createFunctions({
  createAdapters: createProductionAdapters,
  secrets,
});
