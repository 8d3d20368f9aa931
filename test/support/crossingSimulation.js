// Plays a random evening through the real commands and through a reference model that compares every pair of pings.
import {
  createConsentingUsers,
  ECULLY_CELL,
  listCrossingIds,
  LYON_CELL,
  sendPing,
  setCrossingsEnabled,
} from "./crossings";
import { createRandomPicker } from "./random";
import { runCommand } from "./server";

const USER_IDS = ["ana", "bob", "eva", "lea", "max"];
const STEP_COUNT = 25;
// Minutes after NOW, which is 10:00 in Paris.
const MIDNIGHT_MINUTE = 840;

function createReferenceModel() {
  const enabledUserIds = new Set(USER_IDS);
  const blocks = new Set();
  const lastPingMinutes = new Map();
  const unverifiedPings = [];
  let pings = [];
  let crossingIds = [];

  return {
    listCrossingIds: () => [...new Set(crossingIds)].sort(),
    sendPing(userId, minute, cell) {
      if (!enabledUserIds.has(userId) || minute - (lastPingMinutes.get(userId) ?? 0) < 5) {
        return;
      }
      const isUnverified = lastPingMinutes.has(userId) && !pings.some((ping) => ping.userId === userId);
      if (isUnverified) {
        if (unverifiedPings.filter((ping) => ping.userId === userId && minute - ping.minute < 60).length === 3) {
          return;
        }
        unverifiedPings.push({ userId, minute });
      }
      const day = minute < MIDNIGHT_MINUTE ? "2027-04-08" : "2027-04-09";
      const crossedPings = pings
        .filter((ping) => ping.userId !== userId && ping.cell === cell && minute - ping.minute <= 15)
        .filter((ping) => !blocks.has(`${userId}>${ping.userId}`) && !blocks.has(`${ping.userId}>${userId}`));
      crossingIds.push(...crossedPings.map((ping) => `${[userId, ping.userId].sort().join("_")}_${day}`));
      pings.push({ userId, minute, cell });
      lastPingMinutes.set(userId, minute);
    },
    enableCrossings: (userId) => enabledUserIds.add(userId),
    disableCrossings(userId) {
      enabledUserIds.delete(userId);
      pings = pings.filter((ping) => ping.userId !== userId);
    },
    blockUser(userId, otherUserId) {
      blocks.add(`${userId}>${otherUserId}`);
      crossingIds = crossingIds.filter((id) => !(id.includes(userId) && id.includes(otherUserId)));
    },
    unblockUser: (userId, otherUserId) => blocks.delete(`${userId}>${otherUserId}`),
  };
}

function ignoreRefusedPing(error) {
  if (!["crossings_disabled", "ping_too_soon", "ping_too_far"].includes(error.reason)) {
    throw error;
  }
}

/** Returns the `actual` and the `expected` crossing ids after each step of the simulation fixed by `seed`. */
export async function simulateCrossings(seed) {
  const pickValue = createRandomPicker(seed);
  const model = createReferenceModel();
  const undoActions = [];
  const history = { actual: [], expected: [] };
  let minute = MIDNIGHT_MINUTE - 60;

  async function sendSimultaneousPings() {
    const pings = USER_IDS.filter(() => pickValue([true, false])).map((userId) => ({
      userId,
      cell: pickValue([LYON_CELL, LYON_CELL, LYON_CELL, ECULLY_CELL]),
    }));
    pings.forEach(({ userId, cell }) => model.sendPing(userId, minute, cell));
    await Promise.all(pings.map(({ userId, cell }) => sendPing(userId, minute, cell).catch(ignoreRefusedPing)));
  }

  async function disableCrossings() {
    const userId = pickValue(USER_IDS);
    model.disableCrossings(userId);
    await setCrossingsEnabled(userId, false);
    undoActions.push(() => {
      model.enableCrossings(userId);
      return setCrossingsEnabled(userId, true);
    });
  }

  async function blockUser() {
    const userId = pickValue(USER_IDS);
    const otherUserId = pickValue(USER_IDS.filter((id) => id !== userId));
    model.blockUser(userId, otherUserId);
    await runCommand(userId, "blockUser", { otherUserId });
    undoActions.push(() => {
      model.unblockUser(userId, otherUserId);
      return runCommand(userId, "unblockUser", { otherUserId });
    });
  }

  function undoOldestAction() {
    return undoActions.shift()?.();
  }

  await createConsentingUsers(...USER_IDS);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await pickValue([blockUser, disableCrossings, undoOldestAction, undoOldestAction, undoOldestAction])();
    minute += pickValue([0, 1, 4, 5, 5, 5, 10, 16]);
    await sendSimultaneousPings();
    history.actual.push(await listCrossingIds());
    history.expected.push(model.listCrossingIds());
  }
  return history;
}
