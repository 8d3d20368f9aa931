import { defineConfig } from "@playwright/test";
import which from "which";
import { PORTS } from "./dev/settings.js";

const baseURL = `http://localhost:${PORTS.expo}`;

export default defineConfig({
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  projects: [
    { name: "e2e", testDir: "test/e2e", testMatch: "*.e2e.js" },
    { name: "screenshots", testDir: "test/screenshots", testMatch: "*.screenshots.js", use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "fr-FR",
    timezoneId: "Europe/Paris",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      args: ["--disable-gpu", "--disable-quic", "--use-fake-device-for-media-stream"],
    },
  },
  webServer: {
    command: "node dev/start.js",
    // Requesting the bundle makes Metro build it before the first test.
    url: `${baseURL}/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    timeout: 480_000,
    reuseExistingServer: true,
    gracefulShutdown: { signal: "SIGINT", timeout: 30_000 },
  },
});
