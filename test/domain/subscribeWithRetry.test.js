import { subscribeWithRetry } from "@core/lib/subscribeWithRetry";

let subscribe;
let unsubscribe;
let stopListener;

function failListener() {
  const [, onError] = subscribe.mock.lastCall;
  onError(new Error("listener failed"));
}

function measureRetryDelayMs() {
  const failedAt = Date.now();
  failListener();
  jest.runOnlyPendingTimers();
  return Date.now() - failedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  unsubscribe = jest.fn();
  subscribe = jest.fn(() => unsubscribe);
  stopListener = subscribeWithRetry(subscribe, jest.fn(), jest.fn());
});

afterEach(() => jest.useRealTimers());

test("doubles the retry delay up to 30 seconds", () => {
  expect(Array.from({ length: 7 }, measureRetryDelayMs)).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test("resets the delay once data arrives", () => {
  measureRetryDelayMs();
  const [onData] = subscribe.mock.lastCall;

  onData({});

  expect(measureRetryDelayMs()).toBe(1000);
});

test("stopping closes the listener", () => {
  stopListener();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test("stopping cancels a scheduled retry", () => {
  failListener();

  stopListener();
  jest.runOnlyPendingTimers();

  expect(subscribe).toHaveBeenCalledTimes(1);
});
