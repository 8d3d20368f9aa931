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

function readSource(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js") && !/node_modules|generated/.test(fileName))
    .map((fileName) => readFileSync(`${directory}/${fileName}`, "utf8"))
    .join("\n");
}

function listThrownReasons(directory) {
  return [...readSource(directory).matchAll(/new (?:Command|App)Error\(\s*"(\w+)"/g)].map(([, reason]) => reason);
}

// A literal such as "a.b" or `a.${name}.b` references the keys that it matches, their plural forms and their children.
function listKeyPatterns(source) {
  return [...source.matchAll(/["`](\w+\.(?:[\w.]|\$\{.*?\})+)["`]/g)].map(([, literal]) => {
    const pattern = literal.replace(/\$\{.*?\}/g, "\\w+").replaceAll(".", "\\.");
    return new RegExp(`^${pattern}(_zero|_one|_other|\\..+)?$`);
  });
}

test("French and English have the same keys and placeholders", () => {
  expect(listPlaceholdersByKey("en")).toEqual(listPlaceholdersByKey("fr"));
});

test.each(["core", "functions"])("every error reason thrown in %s/ has a text", (directory) => {
  expect(listThrownReasons(directory).filter((reason) => !i18n.exists(`errors.${reason}`))).toEqual([]);
});

test("every text is referenced by the app", () => {
  const { errors, ...sections } = i18n.getResourceBundle("fr", "translation");
  const keys = flattenTexts(sections).map(([key]) => key);
  const patterns = listKeyPatterns(readSource("app") + readSource("core"));

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test("every error text has a reason in the source", () => {
  const { errors } = i18n.getResourceBundle("fr", "translation");
  const source = readSource("core") + readSource("functions");

  expect(Object.keys(errors).filter((reason) => !new RegExp(`[".]${reason}"`).test(source))).toEqual([]);
});
