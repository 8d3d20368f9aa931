import { startPingLoop } from "@core/crossings/pingLoop";
import { AppError } from "@core/lib/errors";
import { createQueryClient } from "@core/lib/queryClient";
import { QueryObserver } from "@tanstack/react-query";
import { MINUTE_MS } from "../../functions/domain/durations";

const POSITION = { lat: 45.7578, lng: 4.832 };

let services;
let session;

function createMemoryStorage() {
  const values = new Map();
  return { getItem: async (key) => values.get(key) ?? null, setItem: async (key, value) => values.set(key, value) };
}

function startLoop() {
  return startPingLoop(services, session, jest.fn());
}

function advanceMinutes(minuteCount) {
  return jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  services = { location: { getPosition: jest.fn(async () => POSITION) }, secureStorage: createMemoryStorage() };
  session = { runCommand: jest.fn(), storage: createMemoryStorage(), queryClient: createQueryClient() };
});

afterEach(() => jest.useRealTimers());

test.each([
  [0, 1],
  [4.99, 1],
  [5, 2],
  [60, 13],
])("after %d minutes, the ping count is %d", async (minuteCount, pingCount) => {
  startLoop();

  await advanceMinutes(minuteCount);

  expect(session.runCommand).toHaveBeenCalledTimes(pingCount);
});

test("a ping holds only the geohash6", async () => {
  startLoop();

  await advanceMinutes(0);

  expect(session.runCommand).toHaveBeenCalledWith("sendPing", { geohash6: "u05kmc" });
});

test("a ping replaces a first fetch of the list that is still in flight", async () => {
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(["max"]);
  const observer = new QueryObserver(session.queryClient, { queryKey: ["crossings", "list"], queryFn });
  observer.subscribe(jest.fn());
  startLoop();

  await advanceMinutes(1);

  expect(observer.getCurrentResult().data).toEqual(["max"]);
});

test("a restarted loop waits for the rest of the interval", async () => {
  const stopLoop = startLoop();
  await advanceMinutes(2);
  stopLoop();

  startLoop();
  await advanceMinutes(2.99);

  expect(session.runCommand).toHaveBeenCalledTimes(1);
});

test("a position that arrives after the loop has stopped is not sent", async () => {
  const stopLoop = startLoop();
  services.location.getPosition.mockImplementation(async () => {
    stopLoop();
    return POSITION;
  });

  await advanceMinutes(10);

  expect(session.runCommand).not.toHaveBeenCalled();
});

test("the loop continues after a failure", async () => {
  services.location.getPosition.mockRejectedValueOnce(new AppError("position_unavailable", "no position"));
  startLoop();

  await advanceMinutes(5);

  expect(session.runCommand).toHaveBeenCalledTimes(1);
});

test("nothing is sent from the exclusion zone", async () => {
  await services.secureStorage.setItem("exclusion_zone", JSON.stringify({ lat: 45.76, lng: 4.84, radiusKm: 1 }));
  startLoop();

  await advanceMinutes(10);

  expect(session.runCommand).not.toHaveBeenCalled();
});
