import { useSavedAccountsStore } from "@core/auth/savedAccounts";
import { formatDateTime } from "@core/i18n/format";
import { restoreLanguage } from "@core/i18n/language";
import { openLinkUrl } from "@core/lib/links";
import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Barlow_400Regular } from "@expo-google-fonts/barlow/400Regular";
import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { BarlowCondensed_700Bold_Italic } from "@expo-google-fonts/barlow-condensed/700Bold_Italic";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import * as Linking from "expo-linking";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

const FONT_SOURCES = {
  Barlow_400Regular,
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowCondensed_700Bold,
  BarlowCondensed_700Bold_Italic,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

async function restoreInitialLink() {
  const url = await Linking.getInitialURL();
  if (url) {
    openLinkUrl(url);
  }
}

/** Loads the local state behind the splash screen and subscribes to the phone's events. Returns whether it is done. */
export function useStartup({ network }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const tasks = [
      loadFonts(FONT_SOURCES),
      restoreLanguage(),
      useSavedAccountsStore.persist.rehydrate(),
      restoreInitialLink(),
    ];
    Promise.all(tasks.map((task) => task.catch(console.error))).then(() => setIsReady(true));
    // The first date is slow to format, since Intl loads its data. Here the thread would only wait for the fonts.
    formatDateTime(Date.now());
  }, []);

  useEffect(() => {
    // The JavaScript runtime can outlive the Android activity, and iOS can launch the app in the background.
    focusManager.setFocused(AppState.currentState !== "background");
    const unsubscribeFromNetwork = network.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline));
    const appStateSubscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    const linkSubscription = Linking.addEventListener("url", ({ url }) => openLinkUrl(url));
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      linkSubscription.remove();
    };
  }, [network]);

  return isReady;
}
