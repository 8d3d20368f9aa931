import { useIsOnline } from "@core/lib/network";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { usePermission } from "@core/lib/usePermission";
import { usePosition } from "@core/location/hooks";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { createStore, useStore } from "zustand";
import { isInsideZone } from "./exclusionZone";
import { useCrossingsConsent, useExclusionZone } from "./hooks";
import { startPingLoop } from "./pingLoop";

function createPingStore() {
  return createStore(() => ({ outcome: null }));
}

/** Sends pings while the user consents, the location permission is granted and the app is in the foreground. */
export function usePingLoop() {
  const services = useServices();
  const session = useSession();
  const { isEnabled } = useCrossingsConsent();
  const { isGranted } = usePermission("location");
  const { data: zone } = useExclusionZone();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const canPing = isEnabled && isGranted && isOnline && isInForeground;

  // A change of `zone` restarts the loop, so that the outcome on display follows it.
  useEffect(() => {
    const store = session.getStore(createPingStore);
    store.setState({ outcome: null });
    return canPing ? startPingLoop(services, session, (outcome) => store.setState({ outcome })) : undefined;
  }, [services, session, canPing, zone]);
}

/** Returns the last outcome of startPingLoop. Until a ping is due, it is "inside_zone" or null. */
export function usePingOutcome() {
  const { outcome } = useStore(useSession().getStore(createPingStore));
  const { data: zone } = useExclusionZone();
  const position = usePosition();
  return outcome ?? (zone && position && isInsideZone(position, zone) ? "inside_zone" : null);
}
