import account from "./account.json";
import auth from "./auth.json";
import common from "./common.json";
import crossings from "./crossings.json";
import discover from "./discover.json";
import favourites from "./favourites.json";
import friends from "./friends.json";
import gatherings from "./gatherings.json";
import listings from "./listings.json";
import messages from "./messages.json";
import moderation from "./moderation.json";
import notifications from "./notifications.json";
import onboarding from "./onboarding.json";
import profiles from "./profiles.json";
import settings from "./settings.json";
import stories from "./stories.json";
import vehicles from "./vehicles.json";
import widgets from "./widgets.json";

export const englishTexts = [
  account,
  auth,
  common,
  crossings,
  discover,
  favourites,
  friends,
  gatherings,
  listings,
  messages,
  moderation,
  notifications,
  onboarding,
  profiles,
  settings,
  stories,
  vehicles,
  widgets,
];
