import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { SAMPLE_BUILD_ENVIRONMENT } from "./sampleBuildEnvironment.js";

export const MAX_ANDROID_BUNDLE_MEGABYTES = 8;

/** Runs `expo export` into a temporary directory, and returns `readOutput(outputDirectory)`. */
function runExport(exportArguments, readOutput) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "pleins-phares-export-"));
  try {
    execFileSync("node_modules/.bin/expo", ["export", ...exportArguments, "--output-dir", outputDirectory], {
      // Jest, which runs the benchmarks, sets NODE_ENV to "test".
      env: { ...process.env, ...SAMPLE_BUILD_ENVIRONMENT, NODE_ENV: "production" },
      stdio: ["ignore", "ignore", "inherit"],
    });
    return readOutput(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function findBundlePath(outputDirectory, platform, extension) {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith(extension));
  return path.join(bundleDirectory, bundleName);
}

function readBundle(outputDirectory, platform) {
  const bytecodePath = findBundlePath(outputDirectory, platform, ".hbc");
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, "utf8"));
  return { platform, sources, megabytes: statSync(bytecodePath).size / 1e6 };
}

/** Exports the production Hermes bundle of each of `platforms`, and returns its `{ platform, sources, megabytes }`. */
export function exportBundles(platforms) {
  const platformArguments = platforms.flatMap((platform) => ["--platform", platform]);
  return runExport([...platformArguments, "--source-maps"], (outputDirectory) =>
    platforms.map((platform) => readBundle(outputDirectory, platform)),
  );
}

/** Returns the production JavaScript of `platform` as the Hermes compiler receives it, which is not minified. */
export function exportJavaScript(platform) {
  return runExport(["--platform", platform, "--no-bytecode", "--no-minify"], (outputDirectory) =>
    readFileSync(findBundlePath(outputDirectory, platform, ".js"), "utf8"),
  );
}
