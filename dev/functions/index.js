import { createFunctions } from "../../functions/createFunctions.js";
import { createFakeAdapters } from "../fakes/createFakeAdapters.js";

export const { createSessionToken, notifySavers, processMedia, runCommand } = createFunctions({
  createAdapters: createFakeAdapters,
});
