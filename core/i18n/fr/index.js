import auth from "./auth.json";
import common from "./common.json";
import discover from "./discover.json";
import favourites from "./favourites.json";
import friends from "./friends.json";
import gatherings from "./gatherings.json";
import listings from "./listings.json";
import messages from "./messages.json";
import notifications from "./notifications.json";
import profiles from "./profiles.json";
import settings from "./settings.json";
import stories from "./stories.json";
import vehicles from "./vehicles.json";

export const frenchTexts = [
  auth,
  common,
  discover,
  favourites,
  friends,
  gatherings,
  listings,
  messages,
  notifications,
  profiles,
  settings,
  stories,
  vehicles,
];
