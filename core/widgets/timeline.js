import { buildAppUrl } from "@pleins-phares/functions/domain/widgets";
import { formatBadge } from "./snapshot";

// What two lines of the small widget hold at the regular size.
const MAX_REGULAR_TITLE_LENGTH = 24;

function buildContentProps({ gatherings, texts }, now) {
  const gathering = gatherings.find(({ endsAt }) => endsAt > now);
  if (!gathering) {
    return { url: buildAppUrl(""), title: texts.emptyTitle, message: texts.emptyMessage };
  }
  const { url, title, department, commune, startsAt, startLabel } = gathering;
  const overline = (startsAt <= now ? texts.ongoing : startLabel).toUpperCase();
  return { url, overline, title, isTitleLong: title.length > MAX_REGULAR_TITLE_LENGTH, department, commune };
}

/** Returns what a widget shows at `now`. Unused props are left out: iOS stores them in a format that has no null. */
export function buildWidgetProps(snapshot, now) {
  const { unreadMessages, unreadNotifications } = snapshot;
  const count = unreadMessages.count + unreadNotifications.count;
  return {
    ...buildContentProps(snapshot, now),
    unreadMessages,
    unreadNotifications,
    unreadTotal: { count, badge: formatBadge(count), label: `${unreadMessages.label}, ${unreadNotifications.label}` },
  };
}

/** Returns one entry for `now` and one for each later start and end, which WidgetKit applies without the app. */
export function buildWidgetTimeline(snapshot, now) {
  const laterInstants = snapshot.gatherings
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .filter((instant) => instant > now)
    .sort((first, second) => first - second);
  return [now, ...new Set(laterInstants)].map((instant) => ({
    date: new Date(instant),
    props: buildWidgetProps(snapshot, instant),
  }));
}
