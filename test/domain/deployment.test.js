import { readFileSync } from "node:fs";
import { createProductionAdapters } from "../../functions/adapters/createProductionAdapters";
import { searchFunctionsSource } from "../support/functionsSource";

const REQUIRED_SETTINGS = {
  MEDIA_BUCKET_URL: "https://storage.example/media",
  MEDIA_PUBLIC_URL: "https://media.example",
  MEDIA_REGION: "eu-west",
  MEDIA_ACCESS_KEY_ID: "sample-key-id",
  MEDIA_SECRET_ACCESS_KEY: "sample-key",
  PLATE_HASH_SECRET: "sample-secret",
};

function setEnvironment(settings) {
  jest.replaceProperty(process, "env", { PLATE_LOOKUP_API_KEY: "unused", ...settings });
}

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(REQUIRED_SETTINGS))("the production adapters name an empty %s", (name) => {
  setEnvironment({ ...REQUIRED_SETTINGS, [name]: "" });

  expect(() => createProductionAdapters({ db: null })).toThrow(`parameter ${name} is not set`);
});

test("the production adapters need only the required settings", () => {
  setEnvironment(REQUIRED_SETTINGS);

  expect(() => createProductionAdapters({ db: null })).not.toThrow();
});

test.each([
  ["server", searchFunctionsSource(/\bdefine\w+\("(\w+)"/g)],
  ["app", readFileSync(".env.example", "utf8").match(/^\w+(?==)/gm)],
])("docs/deployment.md lists every setting of the %s", (component, names) => {
  const documentation = readFileSync("docs/deployment.md", "utf8");

  expect(names.filter((name) => !documentation.includes(`\`${name}\``))).toEqual([]);
});

test("functions/ declares every package that it imports", () => {
  const { dependencies } = JSON.parse(readFileSync("functions/package.json", "utf8"));
  const packageNames = searchFunctionsSource(/ from "((?:@[\w-]+\/)?\w[\w.-]*)(?:\/[\w./-]+)?";/g);

  expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(packageNames));
});
