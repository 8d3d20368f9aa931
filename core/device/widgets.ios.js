// The iOS widget and the watch. widgets.js has the same exports for Android.
import { IosWidget } from "@core/widgets/layouts/IosWidget";
import { buildWidgetTimeline } from "@core/widgets/timeline";
import { IOS_WIDGET_NAME } from "@pleins-phares/functions/domain/widgets";
import { createWidget } from "expo-widgets";
import { updateApplicationContext, watchEvents } from "react-native-watch-connectivity";

export { subscribeToStartToken, subscribeToUpdateToken, syncLiveActivity } from "./widgetsLiveActivity";

const widget = createWidget(IOS_WIDGET_NAME, IosWidget);
let watchContext = null;

function sendWatchContext() {
  if (watchContext) {
    updateApplicationContext(watchContext);
  }
}

// WatchConnectivity refuses a context until its session is active and the watch app is installed.
watchEvents.addListener("installed", sendWatchContext);
watchEvents.addListener("reachability", sendWatchContext);

export async function publishSnapshot({ liveActivity, ...snapshot }) {
  watchContext = { snapshot: JSON.stringify(snapshot) };
  sendWatchContext();
  widget.updateTimeline(buildWidgetTimeline(snapshot, Date.now()));
}
