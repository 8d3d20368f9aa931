import { GrpcStatus } from "firebase-admin/firestore";
import { CommandError } from "./CommandError.js";
import { parseSnapshot } from "./documents.js";

// One call wins each conflict, so this is also the number of simultaneous calls that are sure to be counted.
const MAX_ATTEMPT_COUNT = 20;
const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

/** Resolves to false, and writes nothing, when the document has changed since `snapshot`. */
async function writeIfUnchanged({ ref: reference, exists, updateTime }, fields) {
  try {
    await (exists ? reference.update(fields, { lastUpdateTime: updateTime }) : reference.create(fields));
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code)) {
      return false;
    }
    throw error;
  }
}

/**
 * Counts one call in the fixed window of `userId` and `commandName`, or refuses with "rate_limited".
 * With a transaction, two simultaneous calls would deadlock, and one would wait for the SDK's one-second backoff.
 */
export async function consumeRateLimit({ db, userId, now }, commandName, { maxCallCount, windowMs }) {
  const reference = db.doc(`users/${userId}/rate_limits/${commandName}`);
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const snapshot = await reference.get();
    const stored = parseSnapshot(snapshot);
    const usage = stored?.resets_at > now ? stored : { call_count: 0, resets_at: new Date(now.getTime() + windowMs) };
    if (usage.call_count >= maxCallCount) {
      break;
    }
    if (await writeIfUnchanged(snapshot, { call_count: usage.call_count + 1, resets_at: usage.resets_at })) {
      return;
    }
  }
  throw new CommandError(
    "rate_limited",
    `userId ${userId} exceeded maxCallCount ${maxCallCount} for ${commandName} within windowMs ${windowMs}`,
  );
}
