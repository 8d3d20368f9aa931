import { CLOSED_CASE_RETENTION_MS } from "../domain/moderation.js";
import { parseSnapshot } from "../lib/documents.js";
import { mapMatches } from "../lib/queries.js";
import { deleteCases } from "./cases.js";
import { propagateDecision } from "./propagateDecision.js";

async function resumePendingDecisions(context) {
  const query = context.db.collection("moderation_decisions").where("is_pending", "==", true);
  await mapMatches(query, (snapshot) => propagateDecision(context, parseSnapshot(snapshot)));
}

// A hidden case is kept, because restoring its target needs it.
function deleteClosedCases({ db, now }) {
  const query = db
    .collection("moderation_cases")
    .where("status", "in", ["dismissed", "restored"])
    .where("updated_at", "<=", new Date(now - CLOSED_CASE_RETENTION_MS))
    .orderBy("updated_at", "desc");
  return deleteCases(db, query);
}

export async function maintainCases(context) {
  await resumePendingDecisions(context);
  await deleteClosedCases(context);
}
