// Exports the production iOS and Android bundles, and fails if they contain development or test code.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { SAMPLE_BUILD_ENVIRONMENT } from "./sampleBuildEnvironment.js";

const PLATFORMS = ["ios", "android"];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts)\//;
const MAX_BUNDLE_MEGABYTES = 8;

function checkBundle(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const sourceMapPath = path.join(
    bundleDirectory,
    readdirSync(bundleDirectory).find((name) => name.endsWith(".map")),
  );
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  const megabytes = statSync(sourceMapPath.replace(/\.map$/, "")).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB of bytecode`);

  if (!sources.includes("/app/App.js")) {
    throw new Error(`The ${platform} source map does not list /app/App.js, so its paths cannot be checked`);
  }
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  if (platform === "android" && megabytes > MAX_BUNDLE_MEGABYTES) {
    throw new Error(`The android bundle exceeds MAX_BUNDLE_MEGABYTES ${MAX_BUNDLE_MEGABYTES}`);
  }
}

const exportDirectory = mkdtempSync(path.join(tmpdir(), "pleins-phares-export-"));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync(
    "node_modules/.bin/expo",
    ["export", ...platformArguments, "--source-maps", "--output-dir", exportDirectory],
    {
      env: { ...process.env, ...SAMPLE_BUILD_ENVIRONMENT },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  PLATFORMS.forEach((platform) => checkBundle(exportDirectory, platform));
} finally {
  rmSync(exportDirectory, { recursive: true, force: true });
}
