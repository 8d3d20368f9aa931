import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);

// Expo's own fetch is a native module; the Firebase SDK needs Node's to reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
process.env.TZ = "Europe/Paris";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
const SHARED_ES_MODULES = ["p-limit", "p-timeout", "yocto-queue"];
const SERVER_ES_MODULES = [
  "file-type",
  "strtok3",
  "token-types",
  "uint8array-extras",
  "@tokenizer",
  "@borewit",
  "thumbhash",
];
const APP_ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "firebase",
  "@firebase",
  "@shopify/flash-list",
  "supercluster",
  "kdbush",
];

function buildIgnorePatterns(esModules) {
  return [
    `/node_modules/(?!${[...SHARED_ES_MODULES, ...esModules].join("|")})`,
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/react-native-worklets/plugin/",
  ];
}

export function buildNodeProject(overrides) {
  return {
    rootDir: ROOT_DIRECTORY,
    testEnvironment: "node",
    transform: {
      "\\.js$": [
        "babel-jest",
        {
          configFile: false,
          plugins: ["@babel/plugin-transform-modules-commonjs", "@babel/plugin-transform-dynamic-import"],
        },
      ],
    },
    transformIgnorePatterns: buildIgnorePatterns(SERVER_ES_MODULES),
    moduleNameMapper: {
      "^file-type$": "<rootDir>/node_modules/file-type/core.js",
      "^@core/(.*)$": "<rootDir>/core/$1",
    },
    ...overrides,
  };
}

export function buildAppProject(platform, overrides) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = transform["\\.[jt]sx?$"];
  const babelTransform = [
    "<rootDir>/test/support/babelTransformer.cjs",
    { ...babelOptions, presets: ["babel-preset-expo"] },
  ];
  return {
    rootDir: ROOT_DIRECTORY,
    id: `pleins-phares-${platform}`,
    preset: `jest-expo/${platform}`,
    transform: { "\\.[jt]sx?$": babelTransform, "\\.mjs$": babelTransform },
    transformIgnorePatterns: buildIgnorePatterns(APP_ES_MODULES),
    setupFilesAfterEnv: ["<rootDir>/test/support/mocks/index.js", "<rootDir>/test/support/appSetup.js"],
    ...overrides,
  };
}
