import { toLocalDate } from "@pleins-phares/functions/domain/dates";
import { CATEGORIES_BY_TYPE } from "@pleins-phares/functions/domain/notifications";

/**
 * Removes `excludedUserIds` from the actors of each notification. Drops a notification that had only such actors, and
 * one of a type that this version of the app does not know.
 */
export function selectVisibleNotifications(notifications, excludedUserIds) {
  return notifications.flatMap((notification) => {
    const actorIds = notification.actor_ids.filter((actorId) => !excludedUserIds.includes(actorId));
    const isFromExcludedUsers = notification.actor_ids.length > 0 && actorIds.length === 0;
    const isKnownType = notification.type in CATEGORIES_BY_TYPE;
    return isKnownType && !isFromExcludedUsers ? [{ ...notification, actor_ids: actorIds }] : [];
  });
}

/** Adds `isFirstOfDay`, and `isNew` for those among `newIds`, to `notifications` ordered from the newest. */
export function buildInboxItems(notifications, newIds) {
  const localDates = notifications.map((notification) => toLocalDate(notification.created_at));
  return notifications.map((notification, index) => ({
    ...notification,
    isFirstOfDay: localDates[index] !== localDates[index - 1],
    isNew: newIds.includes(notification.id),
  }));
}
