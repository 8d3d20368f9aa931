import { formatPastDay } from "@core/i18n/format";
import { CROSSING_RETENTION_MS } from "@pleins-phares/functions/domain/crossings";

function getGroupId({ crossed_at, commune }) {
  return `${crossed_at}:${commune}`;
}

function buildItemRows(item, { expandedGroup, members, hasMoreMembers }) {
  const groupId = getGroupId(item);
  if (item.type === "user") {
    return [{ ...item, id: `${groupId}:${item.user_id}` }];
  }
  if (expandedGroup === null || getGroupId(expandedGroup) !== groupId) {
    return [{ ...item, id: groupId, isExpanded: false }];
  }
  return [
    { ...item, id: groupId, isExpanded: true },
    ...members.map(({ user_id }) => ({ type: "member", id: `${groupId}:${user_id}`, user_id })),
    ...(hasMoreMembers ? [{ type: "more", id: "more" }] : []),
  ];
}

/** Flattens `items` into rows of type "day", "user", "group", "member" and "more". Cached items expire here too. */
export function buildRows(items, { now, ...expansion }) {
  const rows = [];
  let previousTitle;
  for (const item of items.filter(({ crossed_at }) => now - crossed_at < CROSSING_RETENTION_MS)) {
    const title = formatPastDay(item.crossed_at, now);
    if (title !== previousTitle) {
      rows.push({ type: "day", id: title, title });
      previousTitle = title;
    }
    rows.push(...buildItemRows(item, expansion));
  }
  return rows;
}
