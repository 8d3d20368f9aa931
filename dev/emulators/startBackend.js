import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { createMediaServer } from "../fakes/mediaServer.js";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../settings.js";
import { EMULATOR_ENVIRONMENT } from "./environment.js";

export const BACKEND_SERVICE_NAMES = ["auth", "firestore", "functions", "media"];

const CONFIG_FILE = "firebase.dev.json";
const LAN_CONFIG_FILE = "firebase.lan.json";
const ALL_INTERFACES = "0.0.0.0";

function writeLanConfig() {
  writeFileSync(LAN_CONFIG_FILE, readFileSync(CONFIG_FILE, "utf8").replaceAll(LOOPBACK_HOST, ALL_INTERFACES));
  return LAN_CONFIG_FILE;
}

// The CLI logs every request; only errors are passed on. The whole log is in firebase-debug.log.
function waitUntilReady(emulators) {
  return new Promise((resolve, reject) => {
    createInterface(emulators.stdout).on("line", (line) => {
      if (line.includes("All emulators ready")) {
        resolve();
      } else if (/error|failed/i.test(line)) {
        console.error(line);
      }
    });
    emulators.on("exit", (exitCode) => reject(new Error(`The emulators stopped with exitCode ${exitCode}`)));
  });
}

/**
 * Starts the Firebase emulators and the media server, on loopback unless `lanHost` is given, and exports their
 * addresses to process.env. Returns the `ready` promise and `stopAndExit(exitCode)`, which signals also trigger.
 */
export function startBackend({ lanHost } = {}) {
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), "pleins-phares-media-"));
  Object.assign(process.env, EMULATOR_ENVIRONMENT, {
    DEV_HOST: lanHost ?? LOOPBACK_HOST,
    DEV_MEDIA_DIRECTORY: mediaDirectory,
  });
  createMediaServer(mediaDirectory).listen(PORTS.media, lanHost ? ALL_INTERFACES : LOOPBACK_HOST);

  const configFile = lanHost ? writeLanConfig() : CONFIG_FILE;
  // Detached, the CLI gets one signal, from stopAndExit: a second one would make it abandon its Java process.
  const emulators = spawn("firebase", ["emulators:start", "--config", configFile, "--project", PROJECT_ID], {
    detached: true,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const emulatorExit = once(emulators, "exit");

  async function stopAndExit(exitCode) {
    if (!emulators.killed) {
      emulators.kill("SIGINT");
    }
    await emulatorExit;
    rmSync(mediaDirectory, { recursive: true, force: true });
    process.exit(exitCode);
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => stopAndExit(130));
  }
  process.on("uncaughtException", (error) => {
    console.error(error);
    stopAndExit(1);
  });
  return { ready: waitUntilReady(emulators), stopAndExit };
}
