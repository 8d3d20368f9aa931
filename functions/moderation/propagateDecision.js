import { findDocument } from "../lib/documents.js";
import { mapMatches } from "../lib/queries.js";
import { sendNotification } from "../notifications/sendNotification.js";
import { buildReportsQuery, getCaseReference } from "./cases.js";
import { updateCaseMedia, updateDependents } from "./visibility.js";

const NOTIFICATION_TYPES_BY_ACTION = { hide: "content_hidden", restore: "content_restored" };

async function notifyAuthor(context, { id, action, subject_id: authorId, target_type, label, reason }) {
  const type = NOTIFICATION_TYPES_BY_ACTION[action];
  if (type) {
    await sendNotification(context, authorId, { id, type, params: { target_type, label, reason } });
  }
}

async function resolveReport(context, decision, reportSnapshot) {
  const isActioned = decision.action === "hide";
  // Null once the reporter has deleted their account.
  const reporterId = reportSnapshot.get("reporter_id");
  if (reporterId) {
    const notification = { id: decision.id, type: "report_resolved", params: { is_actioned: isActioned } };
    await sendNotification(context, reporterId, notification);
  }
  await reportSnapshot.ref.update({ status: isActioned ? "actioned" : "dismissed" });
}

/** Does the unbounded part of a committed `decision`. It is idempotent, so maintenance resumes an interrupted call. */
export async function propagateDecision(context, decision) {
  const { db } = context;
  const moderationCase = await findDocument(getCaseReference(db, decision.case_id));
  await notifyAuthor(context, decision);
  await updateDependents(context, moderationCase);
  await mapMatches(buildReportsQuery(db, decision.case_id, decision.review_index), (snapshot) =>
    resolveReport(context, decision, snapshot),
  );
  await updateCaseMedia(context, moderationCase);
  await db.doc(`moderation_decisions/${decision.id}`).update({ is_pending: false });
}
