const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Starts the listener `subscribe(onData, onError)`, and starts it again with exponential backoff after each failure:
 * a Firestore listener that has failed stays closed. Returns the function that unsubscribes.
 */
export function subscribeWithRetry(subscribe, onData, onError) {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer;
  let unsubscribe;

  function handleData(data) {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    onData(data);
  }

  function handleError(error) {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(startListener, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    onError(error);
  }

  function startListener() {
    unsubscribe?.();
    unsubscribe = subscribe(handleData, handleError);
  }

  startListener();
  return function stopListener() {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
