import { Share } from "react-native";

const mockSecureItems = new Map();

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = jest.requireActual("react-native");
  return {
    __esModule: true,
    default: (props) => <View testID="date-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

jest.mock("expo-constants", () => {
  const { FIREBASE_OPTIONS: firebase } = jest.requireActual("../../../dev/settings");
  const extra = { firebase, shareBaseUrl: "https://links.example", contactEmail: "contact@pleinsphares.example" };
  return { __esModule: true, default: { expoConfig: { version: "1.0.0", extra } } };
});

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  getInitialURL: jest.fn(async () => null),
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
}));

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));

jest.mock("expo-secure-store", () => ({
  deleteItemAsync: async (key) => mockSecureItems.delete(key),
  getItemAsync: async (key) => mockSecureItems.get(key) ?? null,
  setItemAsync: async (key, value) => mockSecureItems.set(key, value),
}));

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

beforeEach(() => {
  mockSecureItems.clear();
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
});
