import { LOOPBACK_HOST } from "../settings.js";
import { getFunctionUrl } from "./restClient.js";

const CALLABLE_NAMES = ["runCommand", "processMedia", "createSessionToken"];

/** Starts a worker for each callable, which otherwise delays its first call by seconds. */
export function warmUpFunctions() {
  return Promise.all(CALLABLE_NAMES.map((name) => fetch(getFunctionUrl(LOOPBACK_HOST, name), { method: "OPTIONS" })));
}
