import { spawn } from "node:child_process";
import { once } from "node:events";
import { checkPrerequisites } from "../dev/emulators/checkPrerequisites.js";
import { BACKEND_SERVICE_NAMES, startBackend } from "../dev/emulators/startBackend.js";
import { warmUpFunctions } from "../dev/emulators/warmUpFunctions.js";

/** Starts the emulators, runs Jest and then `checkResults`, and exits with 0 only if both succeed. */
export async function runJestWithBackend(jestArguments, checkResults = () => true) {
  await checkPrerequisites(BACKEND_SERVICE_NAMES);
  const backend = startBackend();
  await backend.ready;
  await warmUpFunctions();

  const [exitCode] = await once(spawn("node_modules/.bin/jest", jestArguments, { stdio: "inherit" }), "exit");
  const areResultsValid = await checkResults();
  await backend.stopAndExit(exitCode === 0 && areResultsValid ? 0 : 1);
}
