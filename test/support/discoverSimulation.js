// Plays random visits through the real deck logic and through a reference model that stores each pass by vehicle id.
import { createQueryClient } from "@core/lib/queryClient";
import { DAY_MS } from "../../functions/domain/durations";
import { createMemoryDatabase } from "../fakes/memoryDatabase";
import { buildUser, buildVehicle } from "./builders";
import { addProgressStore, fetchDeck, saveSwipes } from "./discover";
import { createRandomPicker } from "./random";

const VISIT_COUNT = 60;
// Visits take place at midnight UTC, where rounding an expiry up to a whole day changes nothing.
const START_MS = Date.parse("2027-01-01T00:00:00Z");

function listSortedIds(vehicles) {
  return vehicles.map(({ id }) => id).sort();
}

/** Resolves to the ids offered at each visit: `actualDecks` by the app, `expectedDecks` by the reference model. */
export async function simulateVisits(seed) {
  const pickValue = createRandomPicker(seed);
  const database = createMemoryDatabase({ "users/lea": buildUser(), "users/max": buildUser() });
  const session = addProgressStore({ userId: "max", database, queryClient: createQueryClient() });
  const vehicles = [];
  const passedAtById = new Map();
  const actualDecks = [];
  const expectedDecks = [];
  let now = START_MS;

  // The vehicles of one visit share a timestamp, and their ids are not in creation order.
  function createVehicles(visitIndex) {
    for (let remainingCount = pickValue([0, 0, 1, 3, 12]); remainingCount > 0; remainingCount -= 1) {
      const vehicle = buildVehicle({
        id: `${pickValue(["a", "Z", "0", "a-"])}${vehicles.length}`,
        category: pickValue(["car", "moto"]),
        owner_id: pickValue(["lea", "lea", "lea", "max"]),
        created_at: START_MS + visitIndex,
      });
      vehicles.push(vehicle);
      database.setDocument(`vehicles/${vehicle.id}`, vehicle);
    }
  }

  function isOffered({ id, owner_id, category }, selectedCategory) {
    const isPassed = passedAtById.has(id) && now - passedAtById.get(id) < 30 * DAY_MS;
    return owner_id !== "max" && [null, category].includes(selectedCategory) && !isPassed;
  }

  for (let visitIndex = 0; visitIndex < VISIT_COUNT; visitIndex += 1) {
    now += pickValue([0, 0, 1, 1, 4, 15]) * DAY_MS;
    createVehicles(visitIndex);
    const category = pickValue([null, "car", "moto"]);
    const deck = await fetchDeck(session, { category, now });
    const cards = deck.vehicles.filter((vehicle) => vehicle.owner_id !== "max");
    actualDecks.push(listSortedIds(cards));
    expectedDecks.push(listSortedIds(vehicles.filter((vehicle) => isOffered(vehicle, category))));

    const swipedCards = cards.slice(0, pickValue([0, 1, 2, 5, 25]));
    const cardsAfterUndo = swipedCards.slice(0, pickValue([Infinity, -1, -2]));
    await saveSwipes(session, deck, swipedCards, now);
    await saveSwipes(session, deck, cardsAfterUndo, now);
    cardsAfterUndo.forEach(({ id }) => passedAtById.set(id, now));
  }
  return { actualDecks, expectedDecks };
}
