import { setImmediate as waitForNextTask } from "node:timers/promises";

let fetchSpy;

function restoreFetch() {
  fetchSpy?.mockRestore();
}

afterEach(restoreFetch);

/**
 * Holds the responses to the app's requests whose body contains `bodyText` until `releaseResponses` is called.
 * With `isUnreachable`, those requests fail instead, without reaching the server, until `restoreFetch` is called.
 */
export function interceptRequests(bodyText, { isUnreachable = false } = {}) {
  const sendRequest = globalThis.fetch;
  const responses = [];
  let resolveRelease;
  const release = new Promise((resolve) => {
    resolveRelease = resolve;
  });

  fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation(async (url, options) => {
    if (!options?.body?.includes(bodyText)) {
      return sendRequest(url, options);
    }
    if (isUnreachable) {
      throw new TypeError("Network request failed");
    }
    const response = sendRequest(url, options);
    responses.push(response);
    await release;
    return response;
  });

  async function releaseResponses() {
    resolveRelease();
    await Promise.all(responses);
    await waitForNextTask();
  }

  return { releaseResponses, restoreFetch };
}
