// The development entry: the real App, with the emulators and, in a browser, stand-ins for the device adapters.
import { Platform } from "react-native";

// Several native modules throw when they are imported in a browser, so only one entry may be evaluated.
if (Platform.OS === "web") {
  require("./browser/entry");
} else {
  require("./phoneEntry");
}
