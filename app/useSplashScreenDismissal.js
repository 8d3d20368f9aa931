import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

/** Hides the splash screen once the calling component renders a screen, so that no empty frame comes between them. */
export function useSplashScreenDismissal(hasScreen) {
  useEffect(() => {
    if (hasScreen) {
      SplashScreen.hide();
    }
  }, [hasScreen]);
}
