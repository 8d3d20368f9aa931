import { accountRoutes } from "@core/screens/account/routes";
import CreateProfileScreen from "@core/screens/auth/CreateProfileScreen";
import { authRoutes } from "@core/screens/auth/routes";
import { crossingRoutes } from "@core/screens/crossings/routes";
import { favouriteRoutes } from "@core/screens/favourites/routes";
import { friendRoutes } from "@core/screens/friends/routes";
import { gatheringRoutes } from "@core/screens/gatherings/routes";
import { legalRoutes } from "@core/screens/legal/routes";
import { listingRoutes } from "@core/screens/listings/routes";
import { messageRoutes } from "@core/screens/messages/routes";
import { moderationRoutes } from "@core/screens/moderation/routes";
import SuspendedScreen from "@core/screens/moderation/SuspendedScreen";
import { notificationRoutes } from "@core/screens/notifications/routes";
import ResumeOnboardingScreen from "@core/screens/onboarding/ResumeOnboardingScreen";
import { onboardingRoutes } from "@core/screens/onboarding/routes";
import { profileRoutes } from "@core/screens/profiles/routes";
import { settingsRoutes } from "@core/screens/settings/routes";
import { storyRoutes } from "@core/screens/stories/routes";
import { vehicleRoutes } from "@core/screens/vehicles/routes";
import { TabNavigator } from "./TabNavigator";

export const signedOutRoutes = [...authRoutes, ...legalRoutes];

export const profileCreationRoutes = [{ name: "CreateProfile", component: CreateProfileScreen }, ...legalRoutes];

export const suspendedRoutes = [
  { name: "Suspended", component: SuspendedScreen },
  ...accountRoutes,
  ...signedOutRoutes,
];

export const signedInRoutes = [
  { name: "Tabs", component: TabNavigator },
  ...signedOutRoutes,
  ...favouriteRoutes,
  ...gatheringRoutes,
  ...accountRoutes,
  ...moderationRoutes,
  ...crossingRoutes,
  ...onboardingRoutes,
  ...notificationRoutes,
  ...storyRoutes,
  ...messageRoutes,
  ...listingRoutes,
  ...vehicleRoutes,
  ...settingsRoutes,
  ...friendRoutes,
  ...profileRoutes,
];

export const newAccountRoutes = [{ name: "ResumeOnboarding", component: ResumeOnboardingScreen }, ...signedInRoutes];
