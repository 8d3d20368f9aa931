import { listMatches } from "../lib/queries.js";
import { runForEach } from "../lib/runForEach.js";
import { purgeAccount } from "./purgeAccount.js";

/** Runs each purge that was interrupted or whose second pass is due. A failed purge does not stop the others. */
export async function resumeAccountDeletions(context) {
  const query = context.db.collection("account_deletions").where("resumes_at", "<=", context.now);
  await runForEach(await listMatches(query), ({ id: userId }) => purgeAccount(context, userId), "account purges");
}
