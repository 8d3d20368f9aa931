import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { SAMPLE_BUILD_ENVIRONMENT } from "./sampleBuildEnvironment.js";

export const MAX_ANDROID_BUNDLE_MEGABYTES = 8;

function readBundle(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const bytecodeName = readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc"));
  const bytecodePath = path.join(bundleDirectory, bytecodeName);
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, "utf8"));
  return { platform, sources, megabytes: statSync(bytecodePath).size / 1e6 };
}

/** Exports the production Hermes bundle of each of `platforms`, and returns its `{ platform, sources, megabytes }`. */
export function exportBundles(platforms) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "pleins-phares-export-"));
  const platformArguments = platforms.flatMap((platform) => ["--platform", platform]);
  try {
    execFileSync(
      "node_modules/.bin/expo",
      ["export", ...platformArguments, "--source-maps", "--output-dir", outputDirectory],
      {
        // Jest, which runs the benchmarks, sets NODE_ENV to "test".
        env: { ...process.env, ...SAMPLE_BUILD_ENVIRONMENT, NODE_ENV: "production" },
        stdio: ["ignore", "ignore", "inherit"],
      },
    );
    return platforms.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
