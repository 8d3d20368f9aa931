// Random sequences of commands, and a comparison of every stored count and index with the documents behind it.
import fc from "fast-check";
import { purgeAccount } from "../../functions/account/purgeAccount";
import { INTERACTIONS } from "../../functions/account/userQueries";
import { REACTIONS } from "../../functions/domain/reactions";
import { CommandError } from "../../functions/lib/CommandError";
import { createFriendship, requestDeletion } from "./account";
import { publishGathering } from "./gatherings";
import { context, createUsers, readCollection, readDocument, runCommand } from "./server";
import { publishStory, viewStory } from "./storyCommands";
import { addVehicle } from "./vehicles";

// Each user owns a gathering, a vehicle and a story whose id is the user's.
const USER_IDS = ["lea", "max", "tom"];

const ACTIONS = {
  addReaction: ({ userId, otherUserId, type }) =>
    runCommand(userId, "setReaction", { type, targetId: otherUserId, isActive: true }),
  removeReaction: ({ userId, otherUserId, type }) =>
    runCommand(userId, "setReaction", { type, targetId: otherUserId, isActive: false }),
  viewStory: ({ userId, otherUserId }) => viewStory(userId, otherUserId),
  addFriend: ({ userId, otherUserId }) => createFriendship(userId, otherUserId),
  blockUser: ({ userId, otherUserId }) => runCommand(userId, "blockUser", { otherUserId }),
  unblockUser: ({ userId, otherUserId }) => runCommand(userId, "unblockUser", { otherUserId }),
  addVehicle: ({ userId }) => addVehicle(userId, userId),
  deleteVehicle: ({ userId }) => runCommand(userId, "deleteVehicle", { vehicleId: userId }),
  deleteStory: ({ userId }) => runCommand(userId, "deleteStory", { storyId: userId }),
  deleteAccount: ({ userId }) => requestDeletion(userId).then(() => purgeAccount(context, userId)),
};

export const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constant("addReaction") },
    { weight: 3, arbitrary: fc.constantFrom("removeReaction", "removeReaction", "viewStory", "addFriend") },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  userId: fc.constantFrom(...USER_IDS),
  otherUserId: fc.constantFrom(...USER_IDS),
  type: fc.constantFrom(...Object.keys(REACTIONS)),
});

async function publishContent(userId) {
  await publishGathering(userId, userId);
  await addVehicle(userId, userId);
  await publishStory(userId, userId);
}

function ignoreRefusal(error) {
  if (!(error instanceof CommandError)) {
    throw error;
  }
}

export async function runSteps(steps) {
  await createUsers(...USER_IDS);
  for (const userId of USER_IDS) {
    await publishContent(userId);
  }
  for (const step of steps) {
    await ACTIONS[step.action](step).catch(ignoreRefusal);
  }
}

async function listInteractions({ collection, subcollection }) {
  const { docs } = await context.db.collectionGroup(subcollection).get();
  return docs
    .filter(({ ref }) => ref.path.startsWith(`${collection}/`))
    .map(({ ref }) => ({ targetId: ref.parent.parent.id, userId: ref.id }));
}

/** Resolves to `{ stored, expected }`: each count and reaction index as stored, and as its documents imply. */
export async function readCounters() {
  const stored = {};
  const expected = {};
  function addCounter(name, storedValue, expectedValue) {
    stored[name] = storedValue;
    expected[name] = expectedValue;
  }

  for (const { collection, subcollection, countField, indexField } of INTERACTIONS) {
    const interactions = await listInteractions({ collection, subcollection });
    for (const id of USER_IDS) {
      const target = await readDocument(`${collection}/${id}`);
      const received = interactions.filter(({ targetId }) => targetId === id);
      addCounter(`${collection}/${id}.${countField}`, target?.[countField] ?? 0, received.length);
      if (indexField) {
        const index = await readDocument(`users/${id}/indexes/reactions`);
        const targetIds = interactions.filter(({ userId }) => userId === id).map(({ targetId }) => targetId);
        addCounter(`users/${id}.${indexField}`, index?.[indexField]?.sort() ?? [], targetIds);
      }
    }
  }

  const friendships = (await readCollection("friendships")).filter(({ status }) => status === "accepted");
  const vehicles = await readCollection("vehicles");
  for (const { id, ...user } of (await readCollection("users")).filter(({ deleted_at }) => !deleted_at)) {
    const ownFriendships = friendships.filter(({ requester_id, addressee_id }) =>
      [requester_id, addressee_id].includes(id),
    );
    addCounter(`users/${id}.friend_count`, user.friend_count, ownFriendships.length);
    addCounter(
      `users/${id}.vehicle_count`,
      user.vehicle_count,
      vehicles.filter(({ owner_id }) => owner_id === id).length,
    );
  }
  return { stored, expected };
}
