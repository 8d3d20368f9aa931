// `npm run dev`: starts the emulators and the media server, seeds them, then starts Expo.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { MINUTE_MS } from "../functions/domain/durations.js";
import { runMaintenance } from "../functions/runMaintenance.js";
import { createServerContext } from "./createServerContext.js";
import { checkPrerequisites } from "./emulators/checkPrerequisites.js";
import { BACKEND_SERVICE_NAMES, startBackend } from "./emulators/startBackend.js";
import { warmUpFunctions } from "./emulators/warmUpFunctions.js";
import { seedDatabase } from "./seed/index.js";
import { PORTS, PROJECT_ID } from "./settings.js";
import { getTestEmail, TEST_PASSWORD } from "./testLogins.js";

function findLanHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) {
    console.error("--lan needs a network interface with an IPv4 address, and none was found.");
    process.exit(1);
  }
  return lanInterface.address;
}

const { values: options } = parseArgs({ options: { lan: { type: "boolean" } } });
const lanHost = options.lan ? findLanHost() : undefined;
await checkPrerequisites([...BACKEND_SERVICE_NAMES, "expo"]);

console.log("Starting the emulators…");
const backend = startBackend({ lanHost });
await backend.ready;

console.log("Seeding, for about half a minute…");
const context = createServerContext(PROJECT_ID);
await Promise.all([seedDatabase({ ...context, now: new Date() }), warmUpFunctions()]);
setInterval(() => runMaintenance({ ...context, now: new Date() }).catch(console.error), MINUTE_MS);

console.log(`
Browser preview  http://localhost:${PORTS.expo}
Emulators        ${process.env.DEV_HOST}, ports ${BACKEND_SERVICE_NAMES.map((name) => `${PORTS[name]} (${name})`).join(", ")}
Test logins      ${getTestEmail("<handle>")}, password ${TEST_PASSWORD}
`);
const expo = spawn(
  "node_modules/.bin/expo",
  ["start", "dev", "--dev-client", "--port", PORTS.expo, lanHost ? "--lan" : "--localhost"],
  {
    stdio: "inherit",
    env: { ...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: process.env.DEV_HOST },
  },
);
expo.on("exit", (exitCode) => backend.stopAndExit(exitCode ?? 0));
process.on("exit", () => expo.kill());
