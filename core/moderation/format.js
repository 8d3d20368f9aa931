import { i18n } from "@core/i18n";

/** Returns the `reportCount` of a case and the text of its `reasons`, the most frequent first. */
export function summarizeReports({ reason_counts: reasonCounts }) {
  const entries = Object.entries(reasonCounts).sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
  return {
    reportCount: entries.reduce((sum, [, count]) => sum + count, 0),
    reasons: entries.map(([reason]) => i18n.t(`moderation.reasons.${reason}`)).join(" · "),
  };
}
