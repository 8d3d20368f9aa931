import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** Tells whether the screen is on top of its stack and the app is in the foreground. */
export function useIsScreenActive() {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isInForeground;
}
