import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as waitForDuration } from "node:timers/promises";
import { AwsClient } from "aws4fetch";
import which from "which";
import { LOOPBACK_HOST } from "../../dev/settings";

// SeaweedFS also listens for gRPC on each of these ports plus 10,000.
const PORTS = { master: 9331, volume: 9332, filer: 9333, s3: 9334 };
const BUCKET_URL = `http://${LOOPBACK_HOST}:${PORTS.s3}/pleins-phares-media`;
const CREDENTIALS = { region: "us-east-1", accessKeyId: "test-access-key", secretAccessKey: "test-secret-key" };
const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 250;

export const S3_OPTIONS = { ...CREDENTIALS, bucketUrl: BUCKET_URL, publicUrl: BUCKET_URL };

async function spawnServer(directory) {
  const configPath = path.join(directory, "s3.json");
  const credentials = [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }];
  await writeFile(configPath, JSON.stringify({ identities: [{ name: "test", credentials, actions: ["Admin"] }] }));
  const serverArguments = [
    `-dir=${directory}`,
    `-ip=${LOOPBACK_HOST}`,
    `-ip.bind=${LOOPBACK_HOST}`,
    ...Object.entries(PORTS).map(([service, port]) => `-${service}.port=${port}`),
    "-master.peers=none",
    "-master.telemetry=false",
    "-master.volumeSizeLimitMB=16",
    "-volume.max=32",
    `-filer.localSocket=${directory}/filer.sock`,
    "-s3",
    `-s3.config=${configPath}`,
    `-s3.localSocket=${directory}/s3.sock`,
    "-s3.port.iceberg=0",
  ];
  return spawn("weed", ["server", ...serverArguments], { cwd: directory, stdio: ["ignore", "ignore", "pipe"] });
}

async function waitUntilListening(server, getLog) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(BUCKET_URL, { method: "HEAD" }).catch(() => null))) {
    if (server.exitCode !== null || Date.now() > deadline) {
      throw new Error(`SeaweedFS is not listening on port ${PORTS.s3}:\n${getLog()}`);
    }
    await waitForDuration(POLL_INTERVAL_MS);
  }
}

async function putResource(url, body) {
  const response = await new AwsClient({ service: "s3", ...CREDENTIALS }).fetch(url, { method: "PUT", body });
  if (!response.ok) {
    throw new Error(`PUT of url ${url} returned status ${response.status}: ${await response.text()}`);
  }
}

/** Starts SeaweedFS on loopback, with a bucket that has the documented policy. Resolves to `stopServer`. */
export async function startS3Server() {
  if (!(await which("weed", { nothrow: true }))) {
    throw new Error("SeaweedFS's `weed` command is not on PATH");
  }
  const directory = await mkdtemp(path.join(tmpdir(), "pleins-phares-s3-"));
  const server = await spawnServer(directory);
  const serverExit = once(server, "exit");
  let log = "";
  server.stderr.on("data", (chunk) => (log += chunk));

  async function stopServer() {
    // The data is discarded, so there is no reason to wait for a graceful shutdown.
    server.kill("SIGKILL");
    await serverExit;
    await rm(directory, { recursive: true });
  }

  try {
    await waitUntilListening(server, () => log);
    await putResource(BUCKET_URL);
    await putResource(`${BUCKET_URL}?policy`, await readFile("docs/bucket-policy.json", "utf8"));
  } catch (error) {
    await stopServer();
    throw error;
  }
  return stopServer;
}
