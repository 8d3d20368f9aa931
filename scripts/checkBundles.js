// Exports the production iOS and Android bundles, and fails if they contain development or test code.
import { exportBundles, MAX_ANDROID_BUNDLE_MEGABYTES } from "./exportBundles.js";

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts)\//;

function checkBundle({ platform, sources, megabytes }) {
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB of bytecode`);

  if (!sources.includes("/app/App.js")) {
    throw new Error(`The ${platform} source map does not list /app/App.js, so its paths cannot be checked`);
  }
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  if (platform === "android" && megabytes > MAX_ANDROID_BUNDLE_MEGABYTES) {
    throw new Error(`The android bundle exceeds MAX_ANDROID_BUNDLE_MEGABYTES ${MAX_ANDROID_BUNDLE_MEGABYTES}`);
  }
}

exportBundles(["ios", "android"]).forEach(checkBundle);
