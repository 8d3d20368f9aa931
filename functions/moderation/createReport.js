import { CommandError } from "../lib/CommandError.js";
import { getVisibleDocument } from "../lib/documents.js";
import { buildReportsQuery, readOrInitializeCase, writeCase } from "./cases.js";
import { copyContent, updateContentReferences } from "./contentCopy.js";
import { TARGET_TYPES } from "./targetTypes.js";

async function getReportableTarget(context, transaction, { targetType, reference, ownerId }) {
  const { ownerField, assertVisible } = TARGET_TYPES[targetType];
  if (ownerId === context.userId) {
    throw new CommandError("own_report", `ownerId ${ownerId} is the caller`);
  }
  const target = await getVisibleDocument(reference, transaction);
  if (target[ownerField] !== ownerId) {
    throw new CommandError("not_found", `ownerId ${ownerId} is not the ${ownerField} of document ${reference.path}`);
  }
  await getVisibleDocument(context.db.doc(`users/${ownerId}`), transaction);
  await assertVisible?.(context, target);
  return target;
}

/** Adds the caller's report to the case of a target. Until that case is decided, repeating it changes nothing. */
export async function createReport(context, { targetType, targetId, ownerId, reason, details }) {
  const { db, userId, now } = context;
  const reference = TARGET_TYPES[targetType].getReference(context, { targetId, ownerId });
  const reportReference = db.collection("reports").doc();

  await db.runTransaction(async (transaction) => {
    const target = await getReportableTarget(context, transaction, { targetType, reference, ownerId });
    const moderationCase = await readOrInitializeCase(db, transaction, { targetType, reference, ownerId });
    const reportsQuery = buildReportsQuery(db, moderationCase.id, moderationCase.review_index);
    const ownReports = await transaction.get(reportsQuery.where("reporter_id", "==", userId).limit(1));
    if (!ownReports.empty) {
      return;
    }
    const content = copyContent(targetType, target);
    // An open case keeps the copy of its first report, so that a later edit cannot mask what was reported.
    const review = moderationCase.status === "open" ? moderationCase : { content, reason_counts: {} };

    transaction.create(reportReference, {
      reporter_id: userId,
      target_type: targetType,
      target_id: targetId,
      case_id: moderationCase.id,
      review_index: moderationCase.review_index,
      reason,
      details,
      content,
      status: "open",
      created_at: now,
    });
    updateContentReferences(db, transaction, { reference: reportReference, nextContent: content });
    writeCase(context, transaction, moderationCase, {
      status: "open",
      content: review.content,
      reason_counts: { ...review.reason_counts, [reason]: (review.reason_counts[reason] ?? 0) + 1 },
    });
  });
}
