import { format } from "node:util";
import { useSavedAccountsStore } from "@core/auth/savedAccounts";
import { i18n } from "@core/i18n";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

// React Native loads these on first use. With a cold transform cache, that would outlast the first test's timeouts.
const LAZY_EXPORT_NAMES = [
  "Animated",
  "FlatList",
  "Modal",
  "Pressable",
  "RefreshControl",
  "ScrollView",
  "Switch",
  "TextInput",
];
LAZY_EXPORT_NAMES.forEach((name) => jest.requireActual("react-native")[name]);

configure({ asyncUtilTimeout: 20_000 });

// A pending toast or an idle timer of the Firebase SDK must not outlive the test file.
const timers = [];
const setUntrackedTimeout = globalThis.setTimeout;
globalThis.setTimeout = function setTrackedTimeout(...timeoutArguments) {
  timers.push(setUntrackedTimeout(...timeoutArguments));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));

let consoleMessages;

function recordConsoleMessage(...values) {
  consoleMessages.push(format(...values));
}

i18n.options.saveMissing = true;
i18n.on("missingKey", (languages, namespace, key) => recordConsoleMessage(`translation key ${key} is missing`));

beforeEach(async () => {
  consoleMessages = [];
  jest.spyOn(console, "error").mockImplementation(recordConsoleMessage);
  jest.spyOn(console, "warn").mockImplementation(recordConsoleMessage);
  jest.clearAllMocks();
  // Queries and stores update on their own schedule, so tests wait for the result instead of wrapping it in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  onlineManager.setOnline(true);
  useSavedAccountsStore.setState(useSavedAccountsStore.getInitialState());
  await AsyncStorage.clear();
  await i18n.changeLanguage("en");
});

afterEach(() => {
  const unexpectedMessages = consoleMessages.filter((message) => !/\bact\(/.test(message));
  if (unexpectedMessages.length > 0) {
    throw new Error(`The test logged warnings or errors:\n${unexpectedMessages.join("\n\n")}`);
  }
});
