import { readdirSync, readFileSync } from "node:fs";

/** Returns the distinct values of the first group of the global `pattern` in the JavaScript files of functions/. */
export function searchFunctionsSource(pattern) {
  const matches = readdirSync("functions", { recursive: true })
    .filter((fileName) => fileName.endsWith(".js") && !fileName.includes("node_modules"))
    .flatMap((fileName) => [...readFileSync(`functions/${fileName}`, "utf8").matchAll(pattern)]);
  return [...new Set(matches.map(([, value]) => value))];
}
