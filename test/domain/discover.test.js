import { parseProgress } from "@core/discover/progress";
import { addSwipe, listGaps } from "@core/discover/ranges";
import { AppError } from "@core/lib/errors";
import { createQueryClient } from "@core/lib/queryClient";
import { DAY_MS } from "../../functions/domain/durations";
import { createMemoryDatabase } from "../fakes/memoryDatabase";
import { buildUser, buildVehicle, NOW } from "../support/builders";
import { addProgressStore, fetchDeckIds, passVehicles } from "../support/discover";
import { simulateVisits } from "../support/discoverSimulation";

test.each([1, 2, 3, 4, 5, 6, 7, 8])("random visits with seed %i match the reference model", async (seed) => {
  const { actualDecks, expectedDecks } = await simulateVisits(seed);

  expect(actualDecks).toEqual(expectedDecks);
});

test("corrupt progress restarts the deck", () => {
  expect(parseProgress('{"car":[{"sta', NOW.getTime())).toEqual({ car: [], moto: [] });
});

describe("a deck of three vehicles", () => {
  let database;
  let storedItems;

  function createSession() {
    return addProgressStore({ userId: "max", database, queryClient: createQueryClient() }, storedItems);
  }

  beforeEach(() => {
    storedItems = new Map();
    database = createMemoryDatabase({
      "users/lea": buildUser(),
      "vehicles/alpine": buildVehicle({ category: "car", created_at: 3000 }),
      "vehicles/yamaha": buildVehicle({ created_at: 2000 }),
      "vehicles/ducati": buildVehicle({ created_at: 2000 }),
    });
  });

  test("keeps the vehicle that shares its timestamp with a passed one", async () => {
    await passVehicles(createSession(), 2);

    expect(await fetchDeckIds(createSession())).toEqual(["ducati"]);
  });

  test("starts with a vehicle created after the passes", async () => {
    await passVehicles(createSession(), 2);
    database.setDocument("vehicles/honda", buildVehicle({ created_at: 4000 }));

    expect(await fetchDeckIds(createSession())).toEqual(["honda", "ducati"]);
  });

  test("applies a pass made under a filter to the unfiltered deck", async () => {
    await passVehicles(createSession(), 1, { category: "moto" });

    expect(await fetchDeckIds(createSession())).toEqual(["alpine", "ducati"]);
  });

  test.each([
    [30, ["yamaha", "ducati"]],
    [31, ["alpine", "yamaha", "ducati"]],
  ])("%i days after a pass, offers %j", async (dayCount, expectedIds) => {
    await passVehicles(createSession(), 1);

    expect(await fetchDeckIds(createSession(), { now: NOW.getTime() + dayCount * DAY_MS })).toEqual(expectedIds);
  });

  test("remembers across a restart a pass that did not reach the server", async () => {
    database.mergeDocument.mockRejectedValue(new AppError("offline", "the device has no network connection"));
    await passVehicles(createSession(), 1);

    expect(await fetchDeckIds(createSession())).toEqual(["yamaha", "ducati"]);
  });

  test("keeps no copy on the phone of the progress that the server confirmed", async () => {
    await passVehicles(createSession(), 1);

    expect(storedItems.size).toBe(0);
  });
});

describe("addSwipe", () => {
  test("keeps one range for the swipes of one day", () => {
    const newestVehicle = { id: "b", created_at: 2 };
    const ranges = addSwipe([], { vehicle: newestVehicle, newestVehicle, swipedAt: 1000 });

    expect(addSwipe(ranges, { vehicle: { id: "a", created_at: 1 }, newestVehicle, swipedAt: 2000 })).toEqual([
      { start: "0000000000001/a", end: "0000000000002/b!", expires_at: 2_678_400_000 },
    ]);
  });

  test("leaves no gap between the ranges of two decks", () => {
    const ranges = [{ start: "0000000000005/b", end: "0000000000009/c!", expires_at: DAY_MS }];
    const vehicle = { id: "a", created_at: 1 };

    expect(listGaps(addSwipe(ranges, { vehicle, newestVehicle: vehicle, swipedAt: 0 }))).toEqual([
      { start: "0000000000009/c!", end: "9999999999999/!" },
      { start: "0000000000000/!", end: "0000000000001/a" },
    ]);
  });

  test("keeps at most 100 ranges", () => {
    const swipes = Array.from({ length: 120 }, (value, index) => {
      const vehicle = { id: "a", created_at: index };
      return { vehicle, newestVehicle: vehicle, swipedAt: index * DAY_MS };
    });

    expect(swipes.reduce(addSwipe, [])).toHaveLength(100);
  });
});
