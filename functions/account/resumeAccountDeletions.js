import { listMatches } from "../lib/queries.js";
import { purgeAccount } from "./purgeAccount.js";

/** Runs each purge that was interrupted or whose second pass is due. A failed purge does not stop the others. */
export async function resumeAccountDeletions(context) {
  const deletions = await listMatches(
    context.db.collection("account_deletions").where("resumes_at", "<=", context.now),
  );
  const errors = [];
  for (const { id: userId } of deletions) {
    await purgeAccount(context, userId).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${deletions.length} account purges failed`);
  }
}
