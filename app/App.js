import { useActiveSession } from "@core/auth/hooks";
import { usePushTapListener } from "@core/notifications/pushTapHooks";
import { useTokenRevocation } from "@core/notifications/pushTokenHooks";
import { usePushPresentation } from "@core/notifications/usePushPresentation";
import { useWidgetReset } from "@core/widgets/hooks";
import { AppProviders } from "./AppProviders";
import { Navigator } from "./Navigator";
import { signedOutRoutes } from "./routes";
import { SessionProviders } from "./SessionProviders";
import { SignedInApp } from "./SignedInApp";
import { useSplashScreenDismissal } from "./useSplashScreenDismissal";
import { useStartup } from "./useStartup";

function AccountRoot() {
  const session = useActiveSession();
  usePushPresentation();
  usePushTapListener();
  useTokenRevocation(session === null);
  useWidgetReset();
  useSplashScreenDismissal(session === null);

  if (session === undefined) {
    return null;
  }
  if (session === null) {
    return <Navigator routes={signedOutRoutes} />;
  }
  // The key discards every screen, draft and subscription of the previous account.
  return (
    <SessionProviders key={session.userId} session={session}>
      <SignedInApp />
    </SessionProviders>
  );
}

/** `services` holds the backend and the device adapters: see core/device/createDeviceServices.js. */
export function App({ services }) {
  const isReady = useStartup(services);
  return <AppProviders services={services}>{isReady && <AccountRoot />}</AppProviders>;
}
