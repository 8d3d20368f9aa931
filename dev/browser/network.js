export function subscribeToConnectivity(onChange) {
  const abortController = new AbortController();
  for (const eventName of ["online", "offline"]) {
    window.addEventListener(eventName, () => onChange(eventName === "online"), { signal: abortController.signal });
  }
  onChange(navigator.onLine);
  return () => abortController.abort();
}
