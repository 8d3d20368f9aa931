export function subscribeToConnectivity(onChange) {
  const abortController = new AbortController();
  for (const eventName of ["online", "offline"]) {
    window.addEventListener(eventName, () => onChange(eventName === "online"), { signal: abortController.signal });
  }
  // The emulators are on loopback, which works on a machine that navigator.onLine reports as offline.
  onChange(true);
  return () => abortController.abort();
}
