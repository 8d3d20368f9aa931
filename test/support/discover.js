import { computeProgress } from "@core/discover/progress";
import { createProgressStore } from "@core/discover/progressStore";
import { fetchDeckPage } from "@core/discover/service";
import { NOW } from "./builders";

/** Adds the phone's storage and the progress store to a service `session`. Reuse `storedItems` to model a restart. */
export function addProgressStore(session, storedItems = new Map()) {
  const storage = {
    getItem: async (key) => storedItems.get(key) ?? null,
    setItem: async (key, value) => storedItems.set(key, value),
    removeItem: async (key) => storedItems.delete(key),
  };
  const progressStore = createProgressStore({ ...session, storage, signal: new AbortController().signal });
  return { ...session, getStore: () => progressStore };
}

/** Fetches every page of a new deck, and resolves to its `{ progress, vehicles }`. */
export async function fetchDeck(session, { category = null, now = NOW.getTime() } = {}) {
  const pages = [];
  do {
    pages.push(await fetchDeckPage(session, { category, now, cursor: pages.at(-1)?.nextCursor }));
  } while (pages.at(-1).nextCursor);
  return { progress: pages[0].progress, vehicles: pages.flatMap((page) => page.items) };
}

export async function fetchDeckIds(session, options) {
  const { vehicles } = await fetchDeck(session, options);
  return vehicles.map(({ id }) => id);
}

export function saveSwipes(session, deck, vehicles, swipedAt = NOW.getTime()) {
  const swipes = vehicles.map((vehicle) => ({ vehicle, swipedAt }));
  return session.getStore(createProgressStore).saveProgress(computeProgress(deck, swipes));
}

/** Opens a deck and passes its first `passCount` vehicles. */
export async function passVehicles(session, passCount, options) {
  const deck = await fetchDeck(session, options);
  await saveSwipes(session, deck, deck.vehicles.slice(0, passCount), options?.now);
}
