// Replaces the native modules, and nothing above them: tests run the phone's real adapters.
import "react-native-gesture-handler/jestSetup";
import "./layout";
import "./location";
import "./media";
import "./platform";
import "./audio";
import "./push";
import "./video";
import "./calendar";
import "./widgets";
