// The development entry: the real App, with the emulators and, in a browser, stand-ins for the device adapters.

// In a browser, Expo modules need the global that "expo" installs, so its evaluation cannot wait for its first use.
import "expo";
import { Platform } from "react-native";

// Several native modules throw when they are imported in a browser, so only one entry may be evaluated.
if (Platform.OS === "web") {
  require("./browser/entry");
} else {
  require("./phoneEntry");
}
