import { i18n } from "@core/i18n";

const USER_DECISION_KINDS = { hide: "suspend", restore: "lift_suspension" };

/** Returns the key of a decision's texts and appearance: its `action`, except that hiding a user is a suspension. */
export function getDecisionKind(action, targetType) {
  return (targetType === "user" && USER_DECISION_KINDS[action]) || action;
}

/** Returns the `reportCount` of a case and the text of its `reasons`, the most frequent first. */
export function summarizeReports({ reason_counts: reasonCounts }) {
  const entries = Object.entries(reasonCounts).sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
  return {
    reportCount: entries.reduce((sum, [, count]) => sum + count, 0),
    reasons: entries.map(([reason]) => i18n.t(`moderation.reasons.${reason}`)).join(" · "),
  };
}
