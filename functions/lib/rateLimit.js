import { CommandError } from "./CommandError.js";
import { findDocument } from "./documents.js";

/** Counts one call in the fixed window of `userId` and `commandName`, or refuses with "rate_limited". */
export function consumeRateLimit({ db, userId, now }, commandName, { maxCallCount, windowMs }) {
  const reference = db.doc(`users/${userId}/rate_limits/${commandName}`);
  return db.runTransaction(async (transaction) => {
    const stored = await findDocument(reference, transaction);
    const usage = stored?.resets_at > now ? stored : { call_count: 0, resets_at: new Date(now.getTime() + windowMs) };
    if (usage.call_count >= maxCallCount) {
      throw new CommandError(
        "rate_limited",
        `userId ${userId} exceeded maxCallCount ${maxCallCount} for ${commandName} within windowMs ${windowMs}`,
      );
    }
    transaction.set(reference, { call_count: usage.call_count + 1, resets_at: usage.resets_at });
  });
}
