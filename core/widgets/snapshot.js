import { formatZonedDateTime } from "@core/gatherings/format";
import { i18n } from "@core/i18n";
import { isGatheringActive } from "@pleins-phares/functions/domain/gatherings";
import { buildLiveActivityProps, selectLiveGathering } from "@pleins-phares/functions/domain/liveActivities";
import { buildAppUrl } from "@pleins-phares/functions/domain/widgets";

const MAX_GATHERING_COUNT = 20;
const MAX_BADGE_COUNT = 99;
const SIGNED_OUT_ACCOUNT = { savedGatherings: [], unreadMessageCount: 0, unreadNotificationCount: 0 };

export function formatBadge(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/**
 * Returns everything that the widgets, the Live Activity and the watch show, as JSON with its text already formatted.
 * `account` has the fields of SIGNED_OUT_ACCOUNT, or is null. targets/watch/Snapshot.swift decodes the result.
 */
export function buildSnapshot({ account, language, now }) {
  const t = i18n.getFixedT(language);
  const { savedGatherings, unreadMessageCount, unreadNotificationCount } = account ?? SIGNED_OUT_ACCOUNT;
  const liveGathering = selectLiveGathering(savedGatherings, now);

  function describeGathering({ id, title, address, commune, dept, lat, lng, starts_at, ends_at, time_zone }) {
    return {
      id,
      url: buildAppUrl(`gatherings/${id}`),
      title,
      address,
      commune,
      department: dept,
      latitude: lat,
      longitude: lng,
      startsAt: starts_at,
      endsAt: ends_at,
      startLabel: formatZonedDateTime(starts_at, time_zone, language),
      endLabel: t("widgets.endLabel", { time: formatZonedDateTime(ends_at, time_zone, language) }),
    };
  }

  function describeCount(count, labelKey, path) {
    return { count, badge: formatBadge(count), label: t(labelKey, { count }), url: buildAppUrl(path) };
  }

  return {
    gatherings: savedGatherings
      .filter((gathering) => isGatheringActive(gathering, now))
      .sort((first, second) => first.starts_at - second.starts_at)
      .slice(0, MAX_GATHERING_COUNT)
      .map(describeGathering),
    unreadMessages: describeCount(unreadMessageCount, "widgets.unreadMessages", "chats"),
    unreadNotifications: describeCount(unreadNotificationCount, "widgets.unreadNotifications", "notifications"),
    texts: {
      title: t("widgets.title"),
      ongoing: t("widgets.ongoing"),
      directions: t("widgets.directions"),
      emptyTitle: t(account ? "widgets.empty.title" : "widgets.signedOut.title"),
      emptyMessage: t(account ? "widgets.empty.message" : "widgets.signedOut.message"),
    },
    liveActivity: liveGathering && buildLiveActivityProps(liveGathering, { language, now }),
  };
}
