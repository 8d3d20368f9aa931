// babel-jest keys its cache by Jest project, so each project would transform React Native again, for a minute.
// This key lets the screen, acceptance and benchmark projects of one platform share the result.
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const path = require("node:path");
const babelJest = require("babel-jest");

function computeHash(...parts) {
  return createHash("sha1").update(parts.join("\0")).digest("hex");
}

const lockfileHash = computeHash(readFileSync("package-lock.json", "utf8"));

exports.createTransformer = function createTransformer(babelOptions) {
  return {
    ...babelJest.createTransformer(babelOptions),
    getCacheKey: (source, filePath, { config, instrument }) =>
      computeHash(
        lockfileHash,
        JSON.stringify([babelOptions.caller, babelOptions.presets, instrument]),
        path.relative(config.rootDir, filePath),
        source,
      ),
  };
};
