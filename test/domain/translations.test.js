import { readdirSync, readFileSync } from "node:fs";
import { i18n } from "@core/i18n";

function flattenTexts(texts, prefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(language) {
  const entries = flattenTexts(i18n.getResourceBundle(language, "translation"));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]));
}

function listThrownReasons(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js") && !fileName.includes("node_modules"))
    .flatMap((fileName) => [
      ...readFileSync(`${directory}/${fileName}`, "utf8").matchAll(/new (?:Command|App)Error\(\s*"(\w+)"/g),
    ])
    .map(([, reason]) => reason);
}

test("French and English have the same keys and placeholders", () => {
  expect(listPlaceholdersByKey("en")).toEqual(listPlaceholdersByKey("fr"));
});

test.each(["core", "functions"])("every error reason thrown in %s/ has a text", (directory) => {
  expect(listThrownReasons(directory).filter((reason) => !i18n.exists(`errors.${reason}`))).toEqual([]);
});
