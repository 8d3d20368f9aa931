import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a third-party URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange(isOnline)` now and on each change. Returns the function that unsubscribes. */
export function subscribeToConnectivity(onChange) {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
