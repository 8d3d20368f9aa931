import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";
import { LOOPBACK_HOST, PORTS } from "../settings.js";

const INSTALL_HINTS = {
  firebase: "install the Firebase CLI with `npm install --global firebase-tools@14`",
  java: "install Java 17 or later for the Firestore emulator",
};

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function assertPortFree(serviceName) {
  const server = createServer().listen(PORTS[serviceName], LOOPBACK_HOST);
  try {
    await once(server, "listening");
  } catch (error) {
    exitWithMessage(
      `Port ${PORTS[serviceName]} (${serviceName}) is unavailable (${error.code}): stop the process that uses it.`,
    );
  }
  await once(server.close(), "close");
}

/** Exits with a one-line message when a program is missing or the port of one of `serviceNames` is busy. */
export async function checkPrerequisites(serviceNames) {
  for (const [program, installHint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(program, { nothrow: true })) {
      exitWithMessage(`\`${program}\` is not on PATH: ${installHint}.`);
    }
  }
  await Promise.all(serviceNames.map(assertPortFree));
}
