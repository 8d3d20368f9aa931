import { useDeletedAccountSignOut } from "@core/account/hooks";
import { useSavedAccountSync } from "@core/auth/hooks";
import { usePingLoop } from "@core/crossings/pingHooks";
import { useRelationsSync } from "@core/friends/hooks";
import { useSession } from "@core/lib/session";
import { useRoleClaimRefresh } from "@core/moderation/hooks";
import { useTappedPushLink } from "@core/notifications/pushTapHooks";
import { useTokenRegistration } from "@core/notifications/pushTokenHooks";
import { useOnboardingStatus } from "@core/onboarding/hooks";
import { useOwnProfileSync, useProfile } from "@core/profiles/hooks";
import { useReactionQueue } from "@core/reactions/hooks";
import ProfileLoadingScreen from "@core/screens/auth/ProfileLoadingScreen";
import { useLanguageSync } from "@core/settings/hooks";
import { useWidgetSync } from "@core/widgets/hooks";
import { useDeferredValue } from "react";
import { Navigator } from "./Navigator";
import { newAccountRoutes, profileCreationRoutes, signedInRoutes, suspendedRoutes } from "./routes";
import { useSplashScreenDismissal } from "./useSplashScreenDismissal";

// The work that runs for every account with a profile, a suspended one included.
function AccountTasks({ profile }) {
  useOwnProfileSync();
  useRoleClaimRefresh();
  useSavedAccountSync(profile);
  useDeletedAccountSignOut(profile);
  return null;
}

// The work that runs for as long as an account is active, whichever screen is open.
function BackgroundTasks() {
  useReactionQueue();
  useRelationsSync();
  useLanguageSync();
  useTokenRegistration();
  useTappedPushLink();
  usePingLoop();
  useWidgetSync();
  return null;
}

export function SignedInApp() {
  const query = useProfile(useSession().userId);
  const profile = query.data;
  const onboardingStatus = useOnboardingStatus(profile === null);
  const hasScreen = onboardingStatus !== "restoring";
  // The first screen does not wait for the tasks: they mount in a later render.
  const isScreenCommitted = useDeferredValue(hasScreen);
  useSplashScreenDismissal(hasScreen);

  if (!hasScreen) {
    return null;
  }
  if (profile === undefined) {
    return <ProfileLoadingScreen query={query} />;
  }
  if (profile === null) {
    return <Navigator key="profileCreation" routes={profileCreationRoutes} />;
  }
  if (profile.is_suspended) {
    return (
      <>
        <AccountTasks profile={profile} />
        <Navigator key="suspended" routes={suspendedRoutes} />
      </>
    );
  }
  return (
    <>
      {isScreenCommitted && <AccountTasks profile={profile} />}
      {isScreenCommitted && <BackgroundTasks />}
      {onboardingStatus === "active" ? (
        <Navigator key="onboarding" routes={newAccountRoutes} />
      ) : (
        <Navigator opensLinks routes={signedInRoutes} />
      )}
    </>
  );
}
