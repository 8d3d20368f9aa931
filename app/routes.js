import CreateProfileScreen from "@core/screens/auth/CreateProfileScreen";
import { authRoutes } from "@core/screens/auth/routes";
import { favouriteRoutes } from "@core/screens/favourites/routes";
import { gatheringRoutes } from "@core/screens/gatherings/routes";
import { TabNavigator } from "./TabNavigator";

export const signedOutRoutes = [...authRoutes];

export const profileCreationRoutes = [{ name: "CreateProfile", component: CreateProfileScreen }];

export const signedInRoutes = [
  { name: "Tabs", component: TabNavigator },
  ...signedOutRoutes,
  ...favouriteRoutes,
  ...gatheringRoutes,
];
