import { isDeepStrictEqual } from "node:util";
import { getVisibleDocument, parseSnapshot } from "../lib/documents.js";
import { getCaseReference } from "./cases.js";
import { signContent } from "./contentCopy.js";
import { getSubject } from "./permissions.js";
import { findCaseDocument } from "./visibility.js";

const MAX_LISTED_REPORT_COUNT = 50;

async function buildReportEntry(context, moderationCase, { id, reporter_id, reason, details, content, created_at }) {
  const isSameContent = isDeepStrictEqual(content, moderationCase.content);
  return {
    id,
    reporter_id,
    reason,
    details,
    content: isSameContent ? null : await signContent(context, content),
    created_at: created_at.getTime(),
  };
}

/** Returns a case with readable media and its newest reports. A report has a `content` only if its copy differs. */
export async function getCaseDetail(context, { caseId }) {
  const { db } = context;
  const moderationCase = await getVisibleDocument(getCaseReference(db, caseId));
  const { id, target_type, owner_id, status, decision_reason } = moderationCase;
  // A moderator must not learn who reported them.
  await getSubject(context, owner_id);
  const target = await findCaseDocument(moderationCase, {
    targetType: target_type,
    reference: db.doc(moderationCase.target_path),
  });
  const { docs: snapshots } = await db
    .collection("reports")
    .where("case_id", "==", caseId)
    .orderBy("created_at", "desc")
    .limit(MAX_LISTED_REPORT_COUNT)
    .get();
  const reports = snapshots.map(parseSnapshot);

  return {
    id,
    target_type,
    owner_id,
    status,
    decision_reason,
    is_target_deleted: target === null,
    content: await signContent(context, moderationCase.content),
    reports: await Promise.all(reports.map((report) => buildReportEntry(context, moderationCase, report))),
  };
}
