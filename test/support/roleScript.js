import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { EMULATOR_ENVIRONMENT } from "../../dev/emulators/environment";

/** Runs the operator's script against the emulators. */
export function runRoleScript(projectId, email, role) {
  const options = { env: { ...process.env, ...EMULATOR_ENVIRONMENT } };
  return promisify(execFile)(process.execPath, ["scripts/setRole.js", projectId, email, role], options);
}
