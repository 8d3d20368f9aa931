import { AppRegistry, NativeModules } from "react-native";

// The layouts are strings in the app; only the widget extension's runtime evaluates @expo/ui.
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));

jest.mock("expo-widgets", () => jest.requireActual("../../fakes/fakeExpoWidgets"));

jest.mock("react-native-watch-connectivity", () => {
  const { EventEmitter } = jest.requireActual("node:events");
  return { updateApplicationContext: jest.fn(), watchEvents: new EventEmitter() };
});

// Only the native module is replaced, so the library builds and validates the real widget tree.
NativeModules.AndroidWidget = {
  drawWidgetById: jest.fn(),
  getWidgetInfo: async (widgetName) => [
    { widgetName, widgetId: 1, width: widgetName.endsWith("Small") ? 160 : 340, height: 160 },
  ],
};
jest.spyOn(AppRegistry, "registerHeadlessTask");

beforeEach(() => jest.requireActual("../../fakes/fakeExpoWidgets").resetWidgetKit());
